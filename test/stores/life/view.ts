import { groupBy } from '@/rules/groupBy';
import { compareText, weekdayOf } from '@/rules/time/days';

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const LINES_SHOWN = 5;

export const nameOf = (title) => title.split(' ')[0];

/** "Mon 2027-03-22 07:50" */
export const when = (time) => `${WEEKDAYS[weekdayOf(time.slice(0, 10))]} ${time.replace('T', ' ')}`;

export const isOpen = ({ state }) => state === 'open';
export const isDone = ({ state }) => state === 'done';
export const lineOf = ({ at, state }) => `${at} ${state}`;

/** The agenda's rows for each thing, earliest first. */
export function rowsByName(agenda) {
  const rows = [...agenda.values()]
    .flat()
    .map(({ start, state, recordedAt, title, amountMinor, occurrence }) => ({
      at: start,
      state,
      recordedAt,
      title,
      detail: amountMinor,
      occurrence,
    }))
    .sort((a, b) => compareText(a.at, b.at));
  const groups = groupBy(rows, ({ title }) => nameOf(title));
  return (name) => groups.get(name) ?? [];
}

/**
 * A thing is `{ kind, name, fields, rows }`. Each field and each time with rows is one fact, which
 * the passing of time alone does not change.
 */
export function factsOf(things) {
  const facts = new Map();
  for (const { name, fields = {}, rows = [] } of things) {
    for (const [field, value] of Object.entries(fields))
      facts.set(`${name} ${field}`, JSON.stringify(value));
    for (const [at, together] of groupBy(rows, (row) => row.at)) {
      const texts = together.map(({ state, recordedAt, detail }) =>
        [state, recordedAt, detail].filter(Boolean).join(' '),
      );
      facts.set(`${name} ${at}`, texts.sort().join(' and '));
    }
  }
  return facts;
}

function expectNoDifference(missing, unexpected) {
  const list = (label, lines) =>
    lines.length === 0
      ? []
      : [
          `${label} (${lines.length}):`,
          ...lines
            .sort()
            .slice(0, LINES_SHOWN)
            .map((line) => `  ${line}`),
        ];
  const report = [...list('Missing', missing), ...list('Unexpected', unexpected)];
  if (report.length > 0) throw new Error(report.join('\n'));
}

/** The lines of `a` that are left once each line of `b` has cancelled one. */
export function without(a, b) {
  const spare = groupBy(b, (line) => line);
  return a.filter((line) => spare.get(line)?.pop() === undefined);
}

/** Compares in any order, and reports only the first few differences. */
export function expectLines(found, expected, allowed = []) {
  expectNoDifference(without(expected, found), without(found, [...expected, ...allowed]));
}

export function expectRows(found, expected) {
  expectLines(found.map(lineOf), expected.map(lineOf));
}

export function expectFacts(found, expected, exceptNames = []) {
  const onlyIn = (a, b) =>
    [...a]
      .filter(([key, value]) => b.get(key) !== value && !exceptNames.includes(nameOf(key)))
      .map((fact) => fact.join(': '));
  expectNoDifference(onlyIn(expected, found), onlyIn(found, expected));
}
