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
      - uses: pnpm/action-setup@v5
        with:
          version: 10
      - uses: actions/setup-node@v6
        with:
          node-version: 22
          cache: pnpm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: pnpm install --frozen-lockfile
      - run: pnpm expo prebuild --platform android --no-install

      # The libraries' build scripts run here, so the key is not at hand yet.
      - name: Build, unsigned
        working-directory: android
        run: >-
          ./gradlew :app:assembleRelease --no-daemon
          -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
          "-Dorg.gradle.jvmargs=-Xmx4g -XX:MaxMetaspaceSize=1g"

      - name: Find the build tools
        run: printf '%s\n' "$ANDROID_HOME"/build-tools/* | sort -V | tail -n 1 >> "$GITHUB_PATH"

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
