import { SWATCHES } from '@/constants/palettes';
import { newItem } from '@/rules/planner/newItem';
import type { PlannerItem } from '@/rules/planner/schema';
import type { Records } from '@/rules/records/records';
import { addDays, daysBetween } from '@/rules/time/days';
import { atClock, dayOf, type LocalTime, makeClock } from '@/rules/time/localTime';
import type { Moment } from '@/rules/time/moment';
import { createMaker } from './maker';

/** Adds a trip with its packing list, a visit with its questions, and a chore that comes back. */
export function withPlans(records: Records, now: Moment): Records {
  const make = createMaker(now, 1721);
  const on = (days: number, hour = 0, minute = 0): LocalTime =>
    atClock(addDays(now.today, days), makeClock(hour, minute));
  const steps = (ticked: number, ...texts: string[]): PlannerItem['steps'] =>
    texts.map((text, i) => ({ id: make.newId(), text, checked: i < ticked }));
  const plans: Parameters<typeof newItem>[0][] = [
    {
      type: 'event',
      title: 'Lisbon trip',
      allDay: true,
      start: on(13),
      end: on(16, 23, 59),
      color: SWATCHES.orange.light,
      pauses: records.habits
        .all()
        .slice(0, 2)
        .map(({ id }) => ({ source: 'habit', id })),
    },
    {
      type: 'task',
      title: 'Pack for the trip',
      allDay: true,
      start: on(12),
      steps: steps(2, 'Passport', 'Tickets', 'Tablets', 'Charger', 'Walking shoes'),
    },
    {
      type: 'appointment',
      title: 'Clinic',
      start: on(18, 10),
      end: on(18, 10, 30),
      place: 'Mill Road, room 4',
      alerts: [60, 1440],
      steps: steps(1, 'Print the report', 'Ask about the evening dose', 'Book the next blood test'),
    },
    {
      type: 'task',
      title: 'Change the water filter',
      allDay: true,
      start: on(3),
      repeatAfter: { unit: 'month', interval: 3 },
    },
  ];
  // Three things on every day would leave no week looking different from the next.
  const usual = records.plannerItems.removeRows(
    records.plannerItems.filter(
      ({ start }) =>
        Math.abs(daysBetween(now.today, dayOf(start ?? now.today))) > 1 && make.below(4) > 0,
    ),
  );
  return {
    ...records,
    plannerItems: usual.add(plans.map((plan) => newItem(plan, make))),
  };
}
