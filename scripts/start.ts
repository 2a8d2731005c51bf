import { runCommand } from "../bin/command";
import { buildWeb } from "./web-build";

runCommand(process.argv.slice(2), buildWeb);
