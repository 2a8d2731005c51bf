const JestSequencer = require("@jest/test-sequencer").default;

const isCore = (test) => test.context.config.displayName.name === "core";

/**
 * The first test of a screen puts all of React Native through Babel. The core's tests run beside it,
 * or every worker would do that same work at once.
 */
module.exports = class extends JestSequencer {
  async sort(tests) {
    const sorted = await super.sort(tests);
    const screens = sorted.filter((test) => !isCore(test));
    return [...screens.slice(0, 1), ...sorted.filter(isCore), ...screens.slice(1)];
  }
};
