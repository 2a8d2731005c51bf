# Installed by `pnpm hooks`. Through npx, since pnpm itself need not be on the PATH.
pre-commit:
  jobs:
    - name: format and lint
      glob: "*.{js,mjs,ts,tsx,json,css}"
      run: npx --no -- biome check --no-errors-on-unmatched {staged_files}

commit-msg:
  jobs:
    - name: conventional message
      run: npx --no -- commitlint --edit {1}
