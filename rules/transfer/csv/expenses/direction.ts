import { groupInSteps } from '@/rules/groupBy';
import { memoizeForGood } from '@/rules/memoize';
import { totalOf } from '@/rules/money/ledger';
import { fold } from '@/rules/search/fold';
import { eachInSteps, type Steps, within } from '@/rules/steps';
import type { Interview } from '@/rules/transfer/questions';
import { quote } from '@/rules/transfer/wording';
import { countOf, joinDetails } from '@/rules/words';
import type { Payment } from './payments';

/** A column with more words than this lists something other than income, expense and transfer. */
const MAX_TYPES = 4;
const GROUP_NAMES = new Map([
  ['minus', 'The negative amounts'],
  ['plus', 'The positive amounts'],
  ['stated', 'Those marked as spending'],
  ['incoming', 'Those that sound like money in'],
  ['plain', 'Those that say nothing else'],
  ['all', 'All of them'],
]);

function example(rows: Payment[]): string {
  const { text, unknownType, note } = rows.find((row) => row.unknownType) ?? rows[0]!;
  return quote(joinDetails(text, unknownType, note));
}

/** Positive amounts can be a card's purchases or an account's income, so only a few are taken for income. */
function evidentSign(minus: Payment[] = [], plus: Payment[] = []): string | undefined {
  const stated = (rows: Payment[]): number => rows.filter(({ kind }) => kind).length;
  if (stated(minus) + stated(plus) > 0) return stated(plus) > stated(minus) ? 'plus' : 'minus';
  return minus.length >= 2 * plus.filter(({ ifIn }) => !ifIn).length ? 'minus' : undefined;
}

/** Rows are told apart by their sign or else by their type, and one such group is the spending. */
function* settleExpenses(
  payments: Payment[],
  hasMinus: boolean,
  interview: Interview,
): Steps<string> {
  const signed = hasMinus || payments.every(({ sign, kind }) => sign || kind === 'zero');
  for (const payment of payments) if (!signed && payment.sign === '+') payment.kind ??= 'in';
  yield;
  const open = payments.filter(({ kind = 'expense' }) => kind === 'expense');
  const groups = yield* groupInSteps(
    open,
    ({ sign, kind, ifIn, unknownType = ifIn ? 'incoming' : 'plain' }) =>
      signed ? (sign === '-' ? 'minus' : 'plus') : kind ? 'stated' : unknownType,
  );
  if (groups.size === 1 && groups.has('incoming')) groups.set('plain', []);
  const offered = signed
    ? ['minus', 'plus']
    : groups.has('stated')
      ? ['stated']
      : [...groups.keys()];
  if (signed ? !groups.has('plus') : groups.size < 2 || offered.length > MAX_TYPES) return 'all';
  const options = [...offered, 'all'].map((value) => {
    const rows = value === 'all' ? open : (groups.get(value) ?? []);
    const label = GROUP_NAMES.get(value) ?? `Those marked ${quote(value)}`;
    const detail = `${countOf(rows.length, 'row')}${rows[0] ? `, such as ${example(rows)}` : ''}`;
    return { value, label, detail, spentMinor: totalOf(rows) };
  });
  yield;
  const chosen = interview.settle(
    { topic: 'expenses', text: 'Which rows are your expenses?', options },
    signed ? evidentSign(groups.get('minus'), groups.get('plus')) : undefined,
  );
  groups.delete(chosen);
  for (const payment of chosen === 'all' ? [] : [...groups.values()].flat()) {
    payment.kind = payment.kind ? 'refund' : offered.length === 2 ? 'in' : 'other';
  }
  return chosen;
}

/** Sets the kind of each payment that is not an expense. */
export function* settleKinds(
  payments: Payment[],
  hasMinus: boolean,
  interview: Interview,
): Steps<void> {
  const spending = yield* within(0, 0.2, settleExpenses(payments, hasMinus, interview));
  yield;
  const received = payments.filter(({ kind }) => kind === 'in' || kind === 'income');
  if (received.length === 0) return;
  const nameIn = memoizeForGood((note: string) => fold(note).trim());
  const payeeOf = (row: Payment): string | number => nameIn(row.note) || row.amountMinor;
  yield;
  const expenses = payments.filter(({ kind = 'expense' }) => kind === 'expense');
  const paid = new Map<string | number, number>();
  const adding = eachInSteps(expenses, (expense) => {
    const payee = payeeOf(expense);
    paid.set(payee, (paid.get(payee) ?? 0) + expense.amountMinor);
  });
  yield* within(0.2, 0.9, adding);
  const anyPositive = received.some(({ sign }) => sign !== '-');
  const sorting = eachInSteps(received, (payment) => {
    const cameBack = payment.amountMinor <= (paid.get(payeeOf(payment)) ?? 0);
    if (anyPositive && payment.sign === '-') payment.kind = 'takenBack';
    else if (payment.kind === 'in') payment.kind = payment.ifIn ?? (cameBack ? 'refund' : 'in');
  });
  yield* within(0.9, 1, sorting);
  const rest = payments.filter(({ kind }) => kind === 'in');
  if (rest.length === 0) return;
  // What comes into a card, whose purchases are positive, is seldom income.
  const isLikeCard =
    expenses.length > 0 && expenses.every(({ kind, sign }) => !kind && sign !== '-');
  const kind = interview.settle(
    {
      topic: 'moneyIn',
      text: `What are rows like ${example(rest)}?`,
      options: [
        { value: 'income', label: 'Income', detail: 'Counted beside your spending' },
        { value: 'refund', label: 'Refunds', detail: 'Taken off your spending' },
        { value: 'transfer', label: 'Repayments or transfers', detail: 'Left out' },
      ],
    },
    ['minus', 'stated', 'all'].includes(spending) && !isLikeCard ? 'income' : undefined,
  );
  for (const payment of rest) payment.kind = kind;
}
