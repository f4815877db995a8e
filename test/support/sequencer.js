const Sequencer = require('@jest/test-sequencer').default;

const projectOf = ({ context }) => context.config.displayName.name;

/** One test of each project leads, so that the workers do not all compile React Native at once. */
module.exports = class extends Sequencer {
  sort(tests) {
    const slowestFirst = super.sort(tests);
    const screensFirst = [
      ...slowestFirst.filter(({ path }) => path.endsWith('.tsx')),
      ...slowestFirst,
    ];
    const leaders = [...new Set(tests.map(projectOf))].map((project) =>
      screensFirst.find((test) => projectOf(test) === project),
    );
    const logic = slowestFirst.filter((test) => projectOf(test) === 'logic');
    return [...new Set([...leaders, ...logic, ...screensFirst])];
  }
};
