import fc from 'fast-check';
import * as v from 'valibot';

const DAYS = [
  '2027-01-08',
  '2027-01-07',
  '2027-01-09',
  '2026-12-31',
  '2028-02-29',
  '1000-01-01',
  '1899-12-31',
  '1970-01-01',
  '9998-12-31',
  '9999-12-31',
];
const CLOCKS = ['00:00', '02:30', '14:00', '23:59'];
const ENDINGS = [':00.000Z', ':59.999999999Z', ':00+14:00', ':00-1200', ':00 +01:00', ':00+01'];
const TIMES = DAYS.flatMap((day) => CLOCKS.map((clock) => `${day}T${clock}`));

/** A field draws on the first of these that it accepts any of. So few texts make ids meet. */
const TEXTS = [
  ['a', 'a', 'a', 'a', 'a', '', '__proto__', 'a|b\r\n🎻', 'Pacific/Kiritimati'],
  [
    ...DAYS,
    ...CLOCKS,
    ...TIMES,
    ...DAYS.map((day) => day.slice(0, 7)),
    ...[...TIMES, '0001-01-01T00:00', '2027-02-31T00:00'].flatMap((time) =>
      ENDINGS.map((ending) => time + ending),
    ),
    'EUR',
    '0',
    '999999999.9999999999',
  ],
];
const NUMBERS = [0, 1, 2, 7, 70, 120, -1, 0.5, 1e-9, 1e9, 2 ** 53 - 1, 1e308, -1e308];

function anyOf(schema, ...pools) {
  const accepted = pools
    .map((pool) => pool.filter((value) => v.is(schema, value)))
    .find((pool) => pool.length > 0);
  if (!accepted)
    throw new Error('A field accepts none of the values in this file. Add some that it does.');
  return fc.constantFrom(...accepted);
}

function anyShape(schema) {
  const { type, wrapped, options, entries, item, pipe = [] } = schema;
  if (wrapped)
    return fc.option(anyValid(wrapped), { nil: type === 'nullable' ? null : undefined, freq: 3 });
  if (entries)
    return fc.record(
      Object.fromEntries(Object.entries(entries).map(([name, entry]) => [name, anyValid(entry)])),
      { noNullPrototype: true },
    );
  if (item) return fc.array(anyValid(item), { maxLength: 3 });
  if (options)
    return type === 'picklist' ? fc.constantFrom(...options) : fc.oneof(...options.map(anyValid));
  if (type === 'record')
    return fc.dictionary(anyValid(schema.key), anyValid(schema.value), {
      maxKeys: 2,
      noNullPrototype: true,
    });
  if (type === 'literal') return fc.constant(schema.literal);
  const limits = pipe.map(({ requirement }) => requirement);
  return type === 'number'
    ? anyOf(schema, [...NUMBERS, ...limits])
    : anyOf(schema, [true, false], ...TEXTS);
}

/** Whatever a schema lets through, with a taste for its extremes. A new field takes part by itself. */
export function anyValid(schema) {
  return anyShape(schema)
    .filter((value) => v.is(schema, value))
    .map((value) => v.parse(schema, value));
}
