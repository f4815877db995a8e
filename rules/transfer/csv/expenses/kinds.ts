import { memoizeForGood } from '@/rules/memoize';
import type { TransactionKind } from '@/rules/money/ledger';
import type { Line } from '@/rules/transfer/csv/parse';
import type { SheetReader } from '@/rules/transfer/csv/reader';
import { headerWords } from '@/rules/transfer/csv/roles';

/** Money `out` or `in` may still be a transfer. */
type Kind = TransactionKind | 'void' | 'zero' | 'transfer' | 'takenBack' | 'other' | 'out' | 'in';

export const WHY_LEFT_OUT: Partial<Record<Kind, string>> = {
  void: 'This payment did not go through.',
  zero: 'The amount is 0.',
  transfer: 'A transfer or a repayment, which is neither spending nor income.',
  takenBack: 'Marked as money in, but its amount is negative.',
  other: 'Not marked as an expense.',
};

/** The first that applies to a row decides. */
const KIND_WORDS: [Kind, RegExp][] = [
  [
    'transfer',
    /^((is|incoming|outgoing|internal|debit|credit|pot|account|acct) )?(transfers?|xfer|tfr)( in| out)?$|^(exchange|umbuchung|traspaso|transfert|transferencia|перевод|转账)$/,
  ],
  ['refund', /^((card )?refund|return|(ruck)?erstattung|remboursement|reembolso|возврат|退款)$/],
  [
    'income',
    /^((is )?income|einnahmen?|ingresos?|revenus?|receitas?|entrat[ae]|доходы?|[收収]入)$/,
  ],
  ['expense', /^(exp|expenses?|ausgaben?|gastos?|depenses?|despesas?|spes[ae]|расходы?|支出)$/],
  ['in', /^(credit|cr|crdt|c|in|inflow|deposit|top ?up|bij|h|haben|gutschrift|accredito)$/],
  [
    'out',
    /^(debit|dr|db|dbit|d|out|outflow|withdrawal|purchase|sale|card payment|af|s|soll|belastung|addebito)$/,
  ],
];

const VOID = /^(declined|denied|reverted|reversed|failed|cancell?ed|void(ed)?)$/i;
const YES = /^(true|yes|y|x|1|wahr)$/i;
const NO = /^(false|no|n|0|falsch)$/i;
const TRANSFER_CATEGORY =
  /^((internal |account )?transfers?|credit card payments?|balance correction|umbuchung)$|^(to|from|initial balance) '.*'$/i;
const TRANSFER_NOTE =
  /^((online|internal) )?transfer( ?:| to | from )|^(starting|opening|closing) balance/i;
const INCOME_CATEGORY = /^(income|salary|wages|paychecks?|gehalt|einnahmen?)$/i;
const IF_IN: [Kind, RegExp][] = [
  ['transfer', /payment.{0,12}thank|\bautopay|card (re)?payment received/i],
  ['refund', /(?<!tax )refund|r(ü|ue)ckerstattung/i],
  ['income', /\b(income|salary|wages|payroll|paycheck|gehalt|lohn|salaire)\b/i],
];

function rankOfKind(text: string): number {
  const words = headerWords(text);
  return KIND_WORDS.findIndex(([, pattern]) => pattern.test(words));
}

export function kindNamed(text: string): Kind | undefined {
  return KIND_WORDS[rankOfKind(text)]?.[0];
}

/** What a row says that it is. */
export interface RowKind {
  kind?: Kind;
  /** What its words make it, should the money turn out to have come in. */
  ifIn?: Kind;
  /** What its type column says, if that is a word we do not know. */
  unknownType?: string;
}

/** `side` is the role of the amount's column, or the "CR" beside it. */
export function createKindReader(
  reader: SheetReader,
): (line: Line, side: string, negative: boolean) => RowKind {
  const rankOf = memoizeForGood(rankOfKind);
  return (line, side, negative) => {
    if (VOID.test(reader.words(line, 'status'))) return { kind: 'void' };
    // "true" under the header "transfer" says the same as "transfer" under "type".
    const types = reader
      .cells(line, 'direction')
      .flatMap(({ text, header }) => (YES.test(text) ? header : NO.test(text) ? [] : text));
    const stated = KIND_WORDS[Math.min(...types.map(rankOf).filter((rank) => rank >= 0))]?.[0];
    const [category, note] = [reader.words(line, 'category'), reader.words(line, 'note')];
    if (stated === 'expense' || stated === 'refund') return { kind: stated };
    if (TRANSFER_CATEGORY.test(category)) return { kind: 'transfer' };
    if (stated === 'income' || stated === 'transfer') return { kind: stated };
    if (TRANSFER_NOTE.test(note)) return { kind: 'transfer' };
    const way = KIND_WORDS[rankOf(side)]?.[0] ?? stated;
    if (way === 'out') return { kind: 'expense' };
    if (!negative && INCOME_CATEGORY.test(category)) return { kind: 'income' };
    const ifIn = IF_IN.find(([, words]) => words.test(`${category} ${note}`))?.[0];
    return way ? { kind: way, ifIn } : { ifIn, unknownType: types[0] };
  };
}
