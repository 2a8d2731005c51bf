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
  APK: android/app/build/outputs/apk/release/app-release.apk

jobs:
  apk:
    # This image comes with the Android SDK.
    runs-on: ubuntu-latest
    timeout-minutes: 75
    steps:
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

      - name: Build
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
          if [ -z "$KEYSTORE" ]; then
            echo "::warning::No key is set, so the APK keeps Expo's public debug key. Do not hand it out."
            exit 0
          fi
          base64 --decode <<< "$KEYSTORE" > "$RUNNER_TEMP/release.keystore"
          apksigner sign --ks "$RUNNER_TEMP/release.keystore" --ks-pass env:PASSWORD "$APK"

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
