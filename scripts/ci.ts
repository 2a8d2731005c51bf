import { checkCatalogues } from "./checks/catalogues";
import { checkPhoneBundles } from "./checks/phone-bundle";
import { runChecks } from "./checks/tally";
import { checkTarball } from "./checks/tarball";
import { testSuites } from "./checks/test-runners";
import { run } from "./run";

runChecks({
  Biome: () => run("biome", ["ci", "."]),
  TypeScript: () => run("tsc", []),
  Catalogues: checkCatalogues,
  ...testSuites,
  "Phone bundles": checkPhoneBundles,
  Tarball: checkTarball,
});
