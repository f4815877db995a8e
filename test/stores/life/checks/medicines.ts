import { addDays, daysBetween, eachDay } from '@/rules/time/days';
import { takenFrom } from '../subjects/medicines';
import { expectLines, isOpen } from '../view';

/** Worked out apart from the app's own rules. */
function quantityOn({ day: start, dose, taper, asNeeded, recurrence }, day) {
  const index = daysBetween(start, day);
  if (asNeeded || index < 0 || index % recurrence.interval >= recurrence.daysOn) return undefined;
  return taper
    ? taper.flatMap(({ quantity, days }) => Array(days).fill(quantity))[index]
    : dose.quantity;
}

const alertsOf = (alerts, source, ids) =>
  alerts.filter(
    ({ payload: { occurrence } }) => occurrence?.source === source && ids.includes(occurrence.id),
  );

export const checks = {
  'the stock is what was counted and refilled, less what was taken'({ after }, life) {
    for (const medicine of life.all('medicine')) {
      const count = after.memory[medicine.name];
      expect(medicine.left).toBe(Math.max(0, count.had - takenFrom(medicine, count)));
    }
  },

  'the coming doses follow the taper or the cycle'(_, life) {
    const days = eachDay(addDays(life.reached, 1), addDays(life.reached, 14));
    for (const { rows, draft } of life.all('medicine').filter(({ fields }) => fields.active)) {
      const coming = rows.filter(({ at }) => days.includes(at.slice(0, 10)));
      expectLines(
        coming.filter(isOpen).map(({ at, detail }) => `${at} ${detail}`),
        days
          .filter((day) => quantityOn(draft, day))
          .flatMap((day) => draft.times.map((time) => [`${day}T${time}`, quantityOn(draft, day)]))
          .filter(([at]) => !coming.some((row) => row.at === at && !isOpen(row)))
          .map((dose) => dose.join(' ')),
      );
    }
  },

  'doses of one minute share one alert'({ after }, life) {
    const ids = life.all('medicine').map(({ id }) => id);
    const rings = alertsOf(after.pending, 'reminder', ids).map(
      ({ payload, fireAt }) => `${payload.occurrence.slot} ${fireAt}`,
    );
    expectLines(rings, [...new Set(rings)]);
  },

  'a stock that is left alone asks for a refill once at most'(_, life) {
    for (const { id, name } of life.all('medicine')) {
      const since = life.past.slice(life.past.findLastIndex(({ about }) => about.includes(name)));
      expect(
        alertsOf(
          since.flatMap(({ rung = [] }) => rung),
          'refill',
          [id],
        ).length,
      ).toBeLessThan(2);
    }
  },
};
