import { checkCatalogues } from "./checks/catalogues";
import { exportPhoneBundle } from "./checks/phone-bundle";
import { runChecks } from "./checks/tally";
import { checkTarball } from "./checks/tarball";
import { testSuites } from "./checks/test-runners";
import { run } from "./run";

runChecks({
  Biome: () => run("biome", ["ci", "."]),
  TypeScript: () => run("tsc", []),
  Catalogues: checkCatalogues,
  ...testSuites,
  "Android bundle": () => exportPhoneBundle("android"),
  "iOS bundle": () => exportPhoneBundle("ios"),
  Tarball: checkTarball,
});
