import { MORE_PHRASES, MORE_PLAIN_TITLES } from './morePhrases';
import { asTyped, outcomeOf } from './outcome';
import { PHRASES, PLAIN_TITLES } from './phrases';

test.each(Object.entries({ ...PHRASES, ...MORE_PHRASES }))('reads “%s”', (line, outcome) => {
  expect(outcomeOf(line)).toBe(outcome);
});

test.each([...PLAIN_TITLES, ...MORE_PLAIN_TITLES])('leaves “%s” alone', (line) => {
  expect(outcomeOf(line)).toBe(asTyped(line));
});
