import * as v from 'valibot';
import { refundProblem } from '@/rules/money/expenses';
import { toTransactionDraft, transactionDraftSchema } from '@/rules/money/transactionDraft';
import { anExpense, recordsWith } from '../../support/builders';
import { aRefund } from '../../support/moneyBuilders';

const STYLE = { currencySymbol: '$', decimalMark: '.' };
const records = recordsWith({
  expenses: [
    anExpense({ id: 'shoes', amountMinor: 5000 }),
    anExpense({
      id: 'hotel',
      amountMinor: 11000,
      foreign: { currency: 'EUR', amountMinor: 10000, rate: '1.1' },
    }),
  ],
  refunds: [aRefund({ id: 'back', amountMinor: 3000, expenseId: 'shoes' })],
});
const euros = (amountMinor) => ({ amountMinor, currency: 'EUR', rate: '1.2' });
const only = (left) => `Only ${left} of this expense is left to refund.`;

test.each([
  ['refund', { refundOf: 'shoes' }, { amountMinor: '20' }, undefined],
  ['refund', { refundOf: 'shoes' }, { amountMinor: '20.01' }, only('$20.00')],
  ['refund', { id: 'back' }, { amountMinor: '50' }, undefined],
  ['refund', { id: 'back' }, { amountMinor: '51' }, only('$50.00')],
  ['refund', { refundOf: 'hotel' }, euros('100'), undefined],
  ['refund', { refundOf: 'hotel' }, euros('101'), only('$110.00')],
  ['refund', {}, { amountMinor: '999' }, undefined],
  ['expense', { id: 'shoes' }, { amountMinor: '30' }, undefined],
  [
    'expense',
    { id: 'shoes' },
    { amountMinor: '29' },
    '$30.00 of it has been refunded, so it cannot be less.',
  ],
])('a %s of %j at %j has the error %s', (kind, opened, typed, error) => {
  const draft = toTransactionDraft({ kind, date: '2027-01-08', categoryId: 'food' }, STYLE);
  const schema = transactionDraftSchema(STYLE, (saved) =>
    refundProblem(records, saved, opened, STYLE),
  );
  const { issues = [] } = v.safeParse(schema, { ...draft, ...typed });
  expect(issues.map(({ path, message }) => [path[0].key, message])).toEqual(
    error ? [['amountMinor', error]] : [],
  );
});
