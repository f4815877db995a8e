import { eachInSteps, type Steps } from '@/rules/steps';
import type { Interview } from '@/rules/transfer/questions';
import { quote } from '@/rules/transfer/wording';
import { countOf } from '@/rules/words';
import type { Ledger, Payment } from './payments';

/** Why a payment is not an expense, if it is not. */
type Objection = (payment: Payment) => string | undefined;

interface Side {
  payments: Payment[];
  /** How many of them say themselves that money went out. */
  outgoing: number;
}

const ALL = '';
const INCOMING = 'Income or a refund, not an expense.';
/** A column with more words than this lists something other than income, expense and transfer. */
const MAX_TYPES = 4;

/** Mostly positive amounts can be a card's purchases or an account's income, so that is asked. */
function settleSign(minus: Side, plus: Side, interview: Interview): Objection {
  function option(value: string, label: string, { payments }: Side) {
    const detail = `${countOf(payments.length, 'row')}, such as ${quote(payments[0]!.text)}`;
    return { value, label, detail };
  }
  const mostlyMinus = minus.outgoing > 0 || minus.payments.length >= plus.payments.length;
  const sign = interview.settle(
    {
      topic: 'expenses',
      text: 'Which amounts are your expenses?',
      options: [
        option('minus', 'The negative amounts', minus),
        option('plus', 'The positive amounts', plus),
        { value: 'both', label: 'Both', detail: 'The sign means nothing' },
      ],
    },
    plus.outgoing > minus.outgoing ? 'plus' : mostlyMinus ? 'minus' : undefined,
  );
  return ({ negative }) => (sign === (negative ? 'plus' : 'minus') ? INCOMING : undefined);
}

/** With no signs to go by, a type in words that we do not know may be what tells income apart. */
function settleType(types: Set<string>, interview: Interview): Objection {
  if (types.size < 2 || types.size > MAX_TYPES) return () => undefined;
  const chosen = interview.settle({
    topic: 'expenses',
    text: 'Which rows are your expenses?',
    options: [
      ...[...types].map((value) => ({ value, label: `Those marked ${quote(value)}` })),
      { value: ALL, label: 'All of them' },
    ],
  });
  return ({ unknownType = chosen }) =>
    chosen === ALL || unknownType === chosen ? undefined : `Marked ${quote(unknownType)}.`;
}

/** Where some rows say that they are spending, one that says something else may be a top-up. */
function settleOtherTypes(types: Set<string>, interview: Interview): Objection {
  const named = [...types].slice(0, MAX_TYPES).map(quote).join(', ');
  const answer = interview.settle({
    topic: 'expenses',
    text: `Are the rows marked ${named}${types.size > MAX_TYPES ? ' and so on' : ''} expenses too?`,
    options: [
      { value: 'stated', label: 'Only rows marked as spending' },
      { value: 'all', label: 'These rows too' },
    ],
  });
  return ({ unknownType }) =>
    unknownType && answer === 'stated' ? `Marked ${quote(unknownType)}.` : undefined;
}

function settlePositives(interview: Interview): Objection {
  const answer = interview.settle({
    topic: 'expenses',
    text: 'The negative amounts could not be read. Are the positive ones expenses?',
    options: [
      { value: 'income', label: 'They are income' },
      { value: 'plus', label: 'They are expenses' },
    ],
  });
  return () => (answer === 'plus' ? undefined : INCOMING);
}

export function* settleDirection(
  { payments, hasUnreadMinus }: Ledger,
  interview: Interview,
): Steps<Objection> {
  const minus: Side = { payments: [], outgoing: 0 };
  const plus: Side = { payments: [], outgoing: 0 };
  const types = new Set<string>();
  yield* eachInSteps(payments, (payment) => {
    const side = payment.negative ? minus : plus;
    side.payments.push(payment);
    if (payment.outgoing) side.outgoing++;
    if (payment.unknownType) types.add(payment.unknownType);
  });
  if (minus.payments.length > 0) {
    return plus.payments.length > 0 ? settleSign(minus, plus, interview) : () => undefined;
  }
  if (hasUnreadMinus && plus.payments.length > 0 && plus.outgoing === 0)
    return settlePositives(interview);
  return plus.outgoing > 0 && types.size > 0
    ? settleOtherTypes(types, interview)
    : settleType(types, interview);
}
