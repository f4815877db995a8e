import { eachInSteps, type Steps } from '@/rules/steps';
import { formatDayAs } from '@/rules/time/wording';
import type { Interview } from '@/rules/transfer/questions';
import { quote } from '@/rules/transfer/wording';
import { type DateOrder, dayFrom, splitDate } from './dates';

const ORDER_NAMES: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};
const ORDERS = Object.keys(ORDER_NAMES) as DateOrder[];

/** The one order in which a whole column can be read. If there are more, or none, it asks. */
export function* settleDateOrder<Item>(
  items: readonly Item[],
  cellOf: (item: Item) => string,
  interview: Interview,
): Steps<DateOrder> {
  const [fitSome, ruledOut] = [new Set<DateOrder>(), new Set<DateOrder>()];
  const [firsts, lasts] = [new Set<number>(), new Set<number>()];
  let example = '';
  let mostReadings = 0;
  let dayAndMonthDiffer = false;
  const seen = new Set<string>();
  yield* eachInSteps(items, (item) => {
    const cell = cellOf(item);
    if (/^\d{4}/.test(cell) || seen.has(cell)) return;
    seen.add(cell);
    const date = splitDate(cell);
    if (!date || date.order) return;
    const days = ORDERS.map((order) => dayFrom(date, order));
    const readings = new Set(days.filter(Boolean)).size;
    if (readings === 0) return;
    ORDERS.forEach((order, i) => (days[i] ? fitSome : ruledOut).add(order));
    if (readings > mostReadings) [example, mostReadings] = [cell, readings];
    dayAndMonthDiffer ||= days[0] !== days[1];
    firsts.add(date.numbers[0]);
    lasts.add(date.numbers[2]);
  });
  const written = splitDate(example);
  if (!written) return 'dmy';

  // 25/04/26 could begin with its year, but years vary less than days do.
  const yearSeemsFirst = firsts.size < lasts.size || (ruledOut.has('dmy') && ruledOut.has('mdy'));
  if (!yearSeemsFirst) ruledOut.add('ymd');
  if (!dayAndMonthDiffer) ruledOut.add('mdy');
  const possible = ORDERS.filter((order) => !ruledOut.has(order));
  const options = ORDERS.filter((order) => fitSome.has(order)).map((value) => {
    const day = dayFrom(written, value);
    const detail = day
      ? formatDayAs(day, 'd MMMM yyyy')
      : 'Fits other rows, but leaves this one out';
    return { value, label: ORDER_NAMES[value], detail };
  });
  return interview.settle(
    { topic: 'dates', text: `Which day is ${quote(example)}?`, options },
    possible.length === 1 ? possible[0] : undefined,
  );
}
