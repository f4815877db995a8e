import { expectFacts, expectLines, isDone, isOpen, lineOf } from '../view';

/** The things that a step is about, as they were and as they are. */
function changed({ about, before, after }) {
  return about
    .map((name) => [before.of(name), after.of(name)])
    .filter(([was, is]) => was?.rows && is?.rows);
}

/** An automatic bill may also pay what is overdue as soon as it is saved. */
function expectKept(was, is, linesOf) {
  expectLines(linesOf(is), linesOf(was), is.changesByItself ? linesOf(is) : []);
}

export const checks = {
  'a step changes only what it is about'({ before, after, about, passesTime }) {
    const automatic = before.things.filter((thing) => passesTime && thing.changesByItself);
    expectFacts(after.facts, before.facts, [...about, ...automatic.map(({ name }) => name)]);
  },

  'what amounts to nothing changes nothing'({ before, after, changesNothing }) {
    if (changesNothing) expectFacts(after.facts, before.facts);
  },

  'the past is unchanged'(step) {
    if (step.correctsPast) return;
    for (const [was, is] of changed(step).filter(([{ pastOf }]) => pastOf)) {
      const past = ({ rows }) =>
        rows
          .filter((row) => was.pastOf(row, step.before.now))
          .map((row) => `${lineOf(row)} ${row.shade ?? row.recordedAt ?? ''}`);
      expectKept(was, is, past);
    }
  },

  'every tick stays visible'(step) {
    if (step.correctsPast) return;
    const ticks = ({ rows }) =>
      rows.filter(isDone).map(({ at, recordedAt }) => `ticked ${recordedAt ?? at}`);
    for (const [was, is] of changed(step)) expectKept(was, is, ticks);
  },

  'nothing falls due in a pause'({ after: { things } }, { reached }) {
    for (const { name, rows } of things.filter(({ fields }) => fields?.active === false)) {
      const coming = rows.filter((row) => isOpen(row) && row.at > reached);
      expectLines(
        coming.map(({ at }) => `${name} ${at}`),
        [],
      );
    }
  },
};
