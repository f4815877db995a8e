import { DAY_MS } from '@/constants/durations';
import { isWarning } from '@/rules/alerts/alert';
import { useAlertStatus } from '@/stores/alerts/status';
import { catchUp } from '@/stores/session';
import { aBill, aHabit, aReminder, at, recordsWith } from '../support/builders';
import { createPhone } from '../support/phone';

const SYSTEMS = {
  iPhone: { capacity: 60, systemLimit: 64 },
  Android: { capacity: 200, systemLimit: 500 },
};

const passport = aReminder({ title: 'Passport', at: '2027-10-08T09:00', recurrence: null });
const several = (length, build) => Array.from({ length }, () => build());
const dose = (times) => aReminder({ at: '2027-01-08T08:00', times });
const habit = () => aHabit({ reminderTime: '19:00' });

const USERS = {
  light: { reminders: [passport, dose()], habits: [habit()], bills: [aBill()] },
  heavy: {
    reminders: [passport, ...several(3, () => dose(['08:00', '14:00', '20:00']))],
    habits: several(5, habit),
    bills: [aBill()],
  },
};

async function phoneOf(user, system) {
  const phone = await createPhone({ records: recordsWith(USERS[user]) });
  Object.assign(phone.scheduler, SYSTEMS[system]);
  await phone.launch();
  return phone;
}

const daysUntil = ({ fireAt }) => Math.floor((fireAt - at().instant) / DAY_MS);

test.each([
  ['light', 'iPhone', { everything: 28, doses: 29 }],
  ['light', 'Android', { everything: 30, doses: 29 }],
  ['heavy', 'iPhone', { everything: 2, doses: 5 }],
  ['heavy', 'Android', { everything: 2, doses: 20 }],
])('a %s user of %s who never answers has days of cover: %j', async (user, system, days) => {
  const phone = await phoneOf(user, system);
  expect(useAlertStatus.getState().refused).toBe(false);
  const rang = await phone.advanceTo('2028-01-08T00:00');
  const titled = (title) => rang.filter(({ payload }) => payload.title === title);
  const warnings = rang.filter(isWarning).map(daysUntil);
  expect({ everything: warnings[0], doses: daysUntil(titled('Tablets').at(-1)) }).toEqual(days);
  expect(warnings.slice(1, 3)).toEqual([days.everything + 1, days.everything + 2]);
  expect(warnings.at(-1)).toBeGreaterThan(330);
  expect(titled('Passport')).toMatchObject([{ fireAt: at(passport.at).instant }]);
});

test('someone who answers their alerts misses none and is never warned', async () => {
  const phone = await phoneOf('heavy', 'iPhone');
  const rang = await phone.advanceTo('2027-01-16T13:50', 'done');
  expect(rang.filter(isWarning)).toEqual([]);
  expect(rang).toHaveLength(8 * (9 + 5) + 1);
});

test.each([
  ['opening the app', catchUp],
  ['an answer', ({ scheduler }) => scheduler.press('done', scheduler.fired[0])],
])('%s withdraws the warnings, shown and pending', async (_, act) => {
  const phone = await phoneOf('heavy', 'iPhone');
  await phone.advanceTo('2027-01-18T12:00');
  await act(phone);
  await phone.advanceTo('2027-01-20T12:00');
  expect(phone.scheduler.shown.filter(isWarning)).toEqual([]);
});
