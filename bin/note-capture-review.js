#!/usr/bin/env node
// @ts-check
require("./command").runCommand(process.argv.slice(2));
