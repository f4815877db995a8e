import { EVERY_TYPE_PHRASES, STILL_MISSED } from './everyTypePhrases';
import { MORE_PHRASES, MORE_PLAIN_TITLES } from './morePhrases';
import { asTyped, outcomeOf } from './outcome';
import { PHRASES, PLAIN_TITLES } from './phrases';
import { THIRD_PHRASES, THIRD_PLAIN_TITLES } from './thirdPhrases';

test.each(
  Object.entries({
    ...PHRASES,
    ...MORE_PHRASES,
    ...THIRD_PHRASES,
    ...EVERY_TYPE_PHRASES,
    ...STILL_MISSED,
  }),
)('reads “%s”', (line, outcome) => {
  expect(outcomeOf(line)).toBe(outcome);
});

test.each([...PLAIN_TITLES, ...MORE_PLAIN_TITLES, ...THIRD_PLAIN_TITLES])(
  'leaves “%s” alone',
  (line) => {
    expect(outcomeOf(line)).toBe(asTyped(line));
  },
);
