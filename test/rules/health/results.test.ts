import * as v from 'valibot';
import { plotLines } from '@/rules/charts/linePlot';
import { labDraftSchema } from '@/rules/health/labDraft';
import { chartsOfResults, offeredResults, resultsByName } from '@/rules/health/results';
import { recordsWith } from '../../support/builders';
import { aLabSummary } from '../../support/healthBuilders';
import { search } from '../../support/searchable';

const monthly = (...results) =>
  recordsWith({
    labSummaries: results.map(([name, value, unit], i) =>
      aLabSummary({ date: `2026-0${i + 1}-01`, results: [{ name, value, unit }] }),
    ),
  });
const chartsOf = ({ labSummaries }) =>
  [...resultsByName(labSummaries).values()].flatMap(chartsOfResults);

test('spellings of a unit share a line, different units never do, and text is not drawn', () => {
  const records = monthly(
    ['Ferritin', 190, 'pmol/L'],
    ['ferritin', 80, 'ug/l'],
    ['Ferritin', 200, 'pmol/L'],
    ['FERRITIN', '<5', 'µg/L'],
    ['Ferritin', 88, 'µg/L'],
  );
  expect(
    chartsOf(records).map(({ unit, line }) => [unit, ...line.points.map(({ average }) => average)]),
  ).toEqual([
    ['µg/L', 80, 88],
    ['pmol/L', 190, 200],
  ]);
});

test.each([
  ['<100 mg/dL', 'mmol/L', '<100', 'mg/dL'],
  ['<0.5%', '%', '<0.5', '%'],
  ['> 90 ml/min', 'mL/min', '> 90', 'mL/min'],
  ['58 mL/min/1.73 m²', '', 58, 'mL/min/1.73 m²'],
  ['88 fl', 'fL', 88, 'fL'],
  ['4.2 x10^9/L', 'x10^9/L', 4.2, 'x10^9/L'],
  ['1 200', 'ng/L', 1200, 'ng/L'],
  ['3 to 5', '/hpf', '3 to 5', '/hpf'],
])('"%s" beside the unit "%s" has one unit', (typed, offered, value, unit) => {
  const draft = aLabSummary({ results: [{ name: 'Test', value: typed, unit: offered }] });
  expect(v.parse(labDraftSchema('.', draft.date), draft).results).toEqual([
    { name: 'Test', value, unit },
  ]);
});

test('negative results are inside their chart', () => {
  const [{ line }] = chartsOf(monthly(['T-score', -2.4, ''], ['T-score', -1.1, '']));
  expect(plotLines([line], 100, 100).levels.map(({ value }) => value)).toEqual([
    -2.5, -2, -1.5, -1,
  ]);
});

test('earlier names are offered by what is typed, and once only', () => {
  const { labSummaries } = monthly(['LDL', 3, ''], ['HDL', 1, ''], ['TSH', 2, ''], ['ldl', 2, '']);
  expect(offeredResults(labSummaries, 'dl', ['hdl'])).toMatchObject([{ name: 'ldl' }]);
});

test('search finds a summary by its results', () => {
  expect(search(monthly(['Ferritin', 88, 'µg/L']), 'ferritin 88').groups).toMatchObject([
    { kind: 'labSummaries' },
  ]);
});
