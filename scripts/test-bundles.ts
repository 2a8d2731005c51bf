import { checkPhoneBundles } from "./checks/phone-bundle";
import { runChecks } from "./checks/tally";

runChecks({ "Phone bundles": checkPhoneBundles });
