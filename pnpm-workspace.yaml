# bench/ is installed apart, and would otherwise make every command install again.
packages:
  - .
# Its install script would add Git hooks unasked; `pnpm hooks` does that.
ignoredBuiltDependencies:
  - lefthook
nodeLinker: hoisted
onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
overrides:
  # Later versions break the compilation of CSS to native styles.
  lightningcss: 1.30.1
patchedDependencies:
  # It threw when a row reported its size after the list had become shorter. And with
  # initialScrollIndex it moved only the rows up to that one, so the later ones overlapped them.
  # And it left reused rows out of order for the Tab key and for screen readers.
  "@shopify/flash-list@2.0.2": patches/@shopify__flash-list@2.0.2.patch
  # On Android a garbage collection could close a picked file, and a plain content:// address could
  # not be opened. Built from source, as expo-speech is, until a release has this fix:
  # https://github.com/expo/expo/pull/47176
  expo-file-system: patches/expo-file-system.patch
  # Its engine ended with the first activity and was never made again. package.json has Gradle
  # build this module from source, since the prebuilt copy lacks the patch.
  expo-speech: patches/expo-speech.patch
  # Two tap areas made in one millisecond shared a request code, and one cancelled the other.
  # And the drawn note had a name that any app could guess and ask for.
  react-native-android-widget@0.22.1: patches/react-native-android-widget@0.22.1.patch
  # Every view worked out its styles by itself, and again each time it was drawn. Class names that
  # cannot change while a view is shown are now resolved once per theme.
  react-native-css: patches/react-native-css.patch
  # Its base64 was written in JavaScript, and took a host longer than the merge. The engine has its own.
  react-native-tcp-socket@6.4.3: patches/react-native-tcp-socket@6.4.3.patch
verifyDepsBeforeRun: install
