name: APK

on:
  workflow_dispatch:
  push:
    tags: ["v*"]

permissions:
  contents: read

env:
  EXPO_OFFLINE: "1"
  EXPO_NO_TELEMETRY: "1"
  APK: note-capture-review.apk

jobs:
  apk:
    # This image comes with the Android SDK.
    runs-on: ubuntu-latest
    timeout-minutes: 75
    steps:
      - name: Stop unless the repository has a key of its own
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        run: |
          if [ -n "$KEYSTORE" ] && [ -n "$PASSWORD" ]; then exit 0; fi
          echo "::error::The APK needs a signing key. In a checkout, run 'npx pnpm@10 android:key'." \
            "It makes one with Java's keytool, and prints the commands that store it as the secrets" \
            "ANDROID_KEYSTORE_BASE64 and ANDROID_KEYSTORE_PASSWORD."
          exit 1

      - uses: actions/checkout@v6
      # The libraries' build scripts run here, so the key is not at hand yet.
      - uses: ./.github/actions/build-apk
        with:
          architectures: arm64-v8a,armeabi-v7a

      - name: Sign with the repository's key
        env:
          KEYSTORE: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
        run: |
          base64 --decode <<< "$KEYSTORE" > "$RUNNER_TEMP/android.keystore"
          apksigner sign --ks "$RUNNER_TEMP/android.keystore" --ks-pass env:PASSWORD --out "$APK" \
            android/app/build/outputs/apk/release/app-release-unsigned.apk
          rm "$RUNNER_TEMP/android.keystore"

      - uses: actions/upload-artifact@v7
        with:
          name: note-capture-review-apk
          path: ${{ env.APK }}
          if-no-files-found: error

      # Only a real build shows what the libraries from Maven add.
      - name: Compare the APK's permissions with app.json
        run: |
          aapt2 dump permissions "$APK" | sed -n "s/^uses-permission[^']*'\([^']*\)'.*/\1/p" |
            grep -v DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION | sort -u > "$RUNNER_TEMP/permissions"
          jq -r '.expo.android.permissions[]' app.json | sort | diff - "$RUNNER_TEMP/permissions"

  # A job of its own, so that nothing that the build runs can write to the repository.
  release:
    if: github.ref_type == 'tag'
    needs: apk
    runs-on: ubuntu-latest
    timeout-minutes: 10
    permissions:
      contents: write
    env:
      GH_TOKEN: ${{ github.token }}
      GH_REPO: ${{ github.repository }}
    steps:
      - uses: actions/download-artifact@v8
        with:
          name: note-capture-review-apk
      - name: Attach the APK to the tag's release
        run: |
          if ! gh release view "$GITHUB_REF_NAME" > /dev/null; then
            gh release create "$GITHUB_REF_NAME" --verify-tag \
              --notes "On an Android phone, download $APK and open it."
          fi
          gh release upload "$GITHUB_REF_NAME" "$APK" --clobber

  # It makes a build of its own, so that it needs no secret and no release waits for it.
  flows:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v6
      - uses: ./.github/actions/build-apk
        with:
          architectures: x86_64

      - name: Sign with Expo's public debug key, for the emulator alone
        run: |
          apksigner sign --ks android/app/debug.keystore --ks-pass pass:android --out "$APK" \
            android/app/build/outputs/apk/release/app-release-unsigned.apk

      - name: Make room for the emulator, and let it use the processor
        run: |
          rm -rf android ~/.gradle
          sudo chmod a+rw /dev/kvm

      - name: Install Maestro
        working-directory: ${{ runner.temp }}
        env:
          GH_TOKEN: ${{ github.token }}
        run: |
          gh release download cli-2.2.0 --repo mobile-dev-inc/Maestro --pattern maestro.zip
          unzip -q maestro.zip
          echo "$PWD/maestro/bin" >> "$GITHUB_PATH"

      - name: Run the flows
        uses: reactivecircus/android-emulator-runner@v2
        with:
          api-level: 34
          target: google_apis
          arch: x86_64
          profile: pixel_6
          script: adb install "$APK" && pnpm tsx scripts/flows.ts

      - uses: actions/upload-artifact@v7
        if: ${{ !cancelled() }}
        with:
          name: flow-screenshots
          path: test-results/flows
