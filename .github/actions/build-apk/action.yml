name: Build an APK
description: Builds the release APK unsigned, and puts Android's build tools on the path

inputs:
  architectures:
    description: The processors to build for, with commas between
    required: true

runs:
  using: composite
  steps:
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
    - shell: bash
      run: |
        pnpm install --frozen-lockfile
        pnpm expo prebuild --platform android --no-install
    - shell: bash
      working-directory: android
      run: >-
        ./gradlew :app:assembleRelease --no-daemon
        -PreactNativeArchitectures=${{ inputs.architectures }}
        "-Dorg.gradle.jvmargs=-Xmx4g -XX:MaxMetaspaceSize=1g"
    - shell: bash
      run: printf '%s\n' "$ANDROID_HOME"/build-tools/* | sort -V | tail -n 1 >> "$GITHUB_PATH"
