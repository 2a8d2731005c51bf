nodeLinker: hoisted
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - better-sqlite3
  - esbuild
overrides:
  # Later versions break the compilation of CSS to native styles.
  lightningcss: 1.30.1
# Its install script would add Git hooks unasked; `pnpm hooks` does that.
ignoredBuiltDependencies:
  - lefthook
patchedDependencies:
  # Two tap areas made in one millisecond shared a request code, and one cancelled the other.
  react-native-android-widget@0.22.1: patches/react-native-android-widget.patch
