import { runChecks } from "./checks/tally";
import { testSuites } from "./checks/test-runners";

runChecks(testSuites);
