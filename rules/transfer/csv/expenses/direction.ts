import { groupBy } from '@/rules/groupBy';
import { totalOf } from '@/rules/money/ledger';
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
  ['all', 'All of them'],
]);

function describe(rows: Payment[]): string {
  const row = rows.find(({ unknownType }) => unknownType) ?? rows[0];
  if (!row) return 'No row that can be read';
  return `${countOf(rows.length, 'row')}, such as ${quote(joinDetails(row.text, row.unknownType, row.note))}`;
}

/** Positive amounts can be a card's purchases or an account's income, so only a few are taken for income. */
function evidentSign(minus: Payment[] = [], plus: Payment[] = []): string | undefined {
  const stated = (rows: Payment[]): number => rows.filter(({ kind }) => kind).length;
  if (stated(minus) + stated(plus) > 0) return stated(plus) > stated(minus) ? 'plus' : 'minus';
  return minus.length >= 2 * plus.filter(({ ifIn }) => !ifIn).length ? 'minus' : undefined;
}

/** Rows are told apart by their sign or else by their type, and one such group is the spending. */
function settleExpenses(payments: Payment[], hasMinus: boolean, interview: Interview): string {
  const signed = hasMinus || payments.every(({ sign }) => sign);
  for (const payment of payments) if (!signed && payment.sign === '+') payment.kind ??= 'in';
  const open = payments.filter(({ kind = 'expense' }) => kind === 'expense');
  const groups = groupBy(open, ({ sign, kind, unknownType = '' }) =>
    signed ? (sign === '-' ? 'minus' : 'plus') : kind ? 'stated' : unknownType,
  );
  groups.delete('');
  const offered = signed
    ? ['minus', 'plus']
    : groups.has('stated')
      ? ['stated']
      : [...groups.keys()];
  if (signed ? !groups.has('plus') : groups.size < 2 || offered.length > MAX_TYPES) return 'all';
  const options = [...offered, 'all'].map((value) => {
    const rows = value === 'all' ? open : (groups.get(value) ?? []);
    const label = GROUP_NAMES.get(value) ?? `Those marked ${quote(value)}`;
    return { value, label, detail: describe(rows), spentMinor: totalOf(rows) };
  });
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
export function settleKinds(payments: Payment[], hasMinus: boolean, interview: Interview): void {
  const spending = settleExpenses(payments, hasMinus, interview);
  const payeeOf = ({ note, amountMinor }: Payment): string | number => note || amountMinor;
  const expenses = payments.filter(({ kind = 'expense' }) => kind === 'expense');
  const paid = new Map([...groupBy(expenses, payeeOf)].map(([to, rows]) => [to, totalOf(rows)]));
  const received = payments.filter(({ kind }) => kind === 'in' || kind === 'income');
  const anyPositive = received.some(({ sign }) => sign !== '-');
  for (const payment of received) {
    const cameBack = payment.amountMinor <= (paid.get(payeeOf(payment)) ?? 0);
    if (anyPositive && payment.sign === '-') payment.kind = 'takenBack';
    else if (payment.kind === 'in') payment.kind = payment.ifIn ?? (cameBack ? 'refund' : 'in');
  }
  const rest = payments.filter(({ kind }) => kind === 'in');
  if (rest.length === 0) return;
  const kind = interview.settle(
    {
      topic: 'moneyIn',
      text: `What is the money that came in (${describe(rest)})?`,
      options: [
        { value: 'income', label: 'Income', detail: 'Counted beside your spending' },
        { value: 'refund', label: 'Refunds', detail: 'Taken off your spending' },
        { value: 'transfer', label: 'Repayments or transfers', detail: 'Left out' },
      ],
    },
    // What comes into a card is seldom income.
    ['minus', 'stated', 'all'].includes(spending) ? 'income' : undefined,
  );
  for (const payment of rest) payment.kind = kind;
}
