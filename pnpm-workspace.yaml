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
