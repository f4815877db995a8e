import { memoizeForGood } from '@/rules/memoize';
import type { Line } from '@/rules/transfer/csv/parse';
import type { SheetReader } from '@/rules/transfer/csv/reader';
import { headerWords } from '@/rules/transfer/csv/roles';

/** What a row says that it is. Money `out` may still be a transfer; an `expense` is not. */
export type Kind = 'void' | 'transfer' | 'income' | 'expense' | 'out';

/** The first that applies to a row decides. */
const KIND_WORDS: [Kind, RegExp][] = [
  [
    'transfer',
    /^((is|incoming|outgoing|internal|debit|credit|pot|account|acct) )?(transfers?|xfer|tfr)( in| out)?$|^(exchange|umbuchung|traspaso|transfert|transferencia|перевод|转账)$/,
  ],
  [
    'income',
    /^((is )?income|credit|cr|crdt|c|in|inflow|deposit|refund|return|top ?up|bij|h|haben|einnahmen?|gutschrift|accredito|ingresos?|revenus?|receitas?|entrat[ae]|доходы?|收入|収入)$/,
  ],
  ['expense', /^(exp|expenses?|ausgaben?|gastos?|depenses?|despesas?|spes[ae]|расходы?|支出)$/],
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

function rankOfKind(text: string): number {
  const words = headerWords(text);
  return KIND_WORDS.findIndex(([, pattern]) => pattern.test(words));
}

export function kindNamed(text: string): Kind | undefined {
  return KIND_WORDS[rankOfKind(text)]?.[0];
}

interface RowKind {
  kind?: Kind;
  /** What its type column says, if that is a word we do not know. */
  unknownType?: string;
}

/** `byAmount` is what the amount's column or its "CR" says. */
export function createKindReader(
  reader: SheetReader,
): (line: Line, byAmount: Kind | undefined, negative: boolean) => RowKind {
  const rankOf = memoizeForGood(rankOfKind);
  return (line, byAmount, negative) => {
    if (VOID.test(reader.words(line, 'status'))) return { kind: 'void' };
    // "true" under the header "transfer" says the same as "transfer" under "type".
    const types = reader
      .cells(line, 'direction')
      .flatMap(({ text, header }) => (YES.test(text) ? header : NO.test(text) ? [] : text));
    const stated = KIND_WORDS[Math.min(...types.map(rankOf).filter((rank) => rank >= 0))]?.[0];
    if (stated && stated !== 'out') return { kind: stated };
    const category = reader.words(line, 'category');
    if (TRANSFER_CATEGORY.test(category) || TRANSFER_NOTE.test(reader.words(line, 'note'))) {
      return { kind: 'transfer' };
    }
    const kind = byAmount ?? stated;
    if (kind) return { kind };
    return !negative && INCOME_CATEGORY.test(category)
      ? { kind: 'income' }
      : { unknownType: types[0] };
  };
}
