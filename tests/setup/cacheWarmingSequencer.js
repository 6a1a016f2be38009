const Sequencer = require("@jest/test-sequencer").default;

/**
 * Compiling the app for one preset takes over a minute, and workers that start together each do all
 * of it. So one flow of each preset starts first, and the other flows follow the unit tests.
 */
module.exports = class CacheWarmingSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const flows = sortedTests.filter(({ path }) => /tests[\\/].*\.tsx$/.test(path));
    const firstFlows = flows.filter(
      (flow) => flow === flows.find(({ context }) => context === flow.context),
    );
    return [
      ...new Set([...firstFlows, ...sortedTests.filter((test) => !flows.includes(test)), ...flows]),
    ];
  }
};
