import { basename } from "node:path";
import { buildWeb } from "./web-build";

// `prepare` is the only script that npm runs before it packs an install from a Git URL. pnpm runs
// it on every install in a checkout, where a build would only be a wait.
if (basename(process.env.npm_execpath ?? "") === "npm-cli.js") buildWeb();
