import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { settle } from '../settle';

const LEGS = resolve('test/e2e/tour/legs');

/**
 * Every screen and every kind of sheet, in legs that each start with a launch. A stop is named after
 * its route, and lists the steps that lead to it from the stop before.
 */
export const TOUR = Object.assign(
  {},
  ...readdirSync(LEGS).map((file) => createRequire(LEGS)(`${LEGS}/${file}`).legs),
);

/** Walks one leg, and calls `visit` with the name of each stop. */
export async function walk(leg, phone, visit) {
  for (const [stop, steps] of Object.entries(TOUR[leg])) {
    for (const step of steps) {
      await step({ textScale: 1, ...phone });
    }
    await settle(phone.page);
    await visit(stop);
  }
}
