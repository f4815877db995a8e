import { dateRole, isNumeric, NOTE_HEADER, type RoleFacts } from '@/rules/csv/roles';

const AMOUNT =
  'amount|amt|betrag|umsatz|montant|importe?|importo|monto|valor|bedrag|belopp|belo[bp]|kwota|castka|tutar|jumlah|сумма|金额|金額';
const OUT =
  'debits?|debito|debet|withdrawals?|outflow|out|spent|spending|expenses?|soll|ausgaben?|belastung|cargos?|gastos?|depenses?|uscite|addebiti';
const IN =
  'credits?|credito|deposits?|inflow|(money|paid) in|^in$|received|income|haben|einnahmen?|gutschrift|abonos?|ingresos?|recettes?|entrate|accrediti';
const NOT_PAID =
  'balance|saldo|solde|original|foreign|local|split|tax|vat|budget|limit|card|date|id|no|number';
const PAYEE =
  /^(title|titel|name|items?|what|shop|store|text|(merchant|payee|vendor|counter ?party)( name)?)$|descri[pcz]|details|narrati|particulars|beschreibung|verwendungszweck|empfanger|begue?nstigter|libelle|concepto|omschrijving|causale|описание/;

function naming(words: string, without: string): RegExp {
  return new RegExp(`^(?!.*\\b(${without})\\b)(.* )?(${words})( |$)`);
}

function isText(cell: string): boolean {
  return !/^[-+\d.,\s]+$/.test(cell);
}

/** In the order in which columns are given out. */
export const EXPENSE_ROLES: RoleFacts[] = [
  dateRole(/^(transaction|trans|txn|purchase|started) date/),
  {
    role: 'debit',
    name: 'Money out',
    headers: [naming(OUT, `${IN}|${NOT_PAID}`)],
    fits: isNumeric,
  },
  {
    role: 'credit',
    name: 'Money in',
    headers: [naming(IN, `${OUT}|${NOT_PAID}`)],
    fits: isNumeric,
  },
  {
    role: 'amount',
    name: 'Amount',
    headers: [
      new RegExp(`^(${AMOUNT})( [a-z]{3})?$`),
      naming(AMOUNT, NOT_PAID),
      naming('total|sum|summe|gross', NOT_PAID),
      naming(`costs?|price|paid|value|kosten|preis|prix|precio|${OUT}`, NOT_PAID),
    ],
    fits: isNumeric,
  },
  {
    role: 'category',
    name: 'Category',
    headers: [/^category( name)?$/, /\b[ck]ategor(?!.* id$)|категория|分类|expense type/],
  },
  {
    role: 'note',
    name: 'Note',
    headers: [PAYEE, NOTE_HEADER, /^expense( name)?$/],
    fits: (cell) => !/^(debit|credit|check|dslip)$/i.test(cell),
    shared: true,
  },
  {
    role: 'currency',
    name: 'Currency',
    headers: [
      /^(currency|ccy|wa(e)?hrung|devise|moneda|moeda|divisa|valuta|waluta|валюта|币种)( code)?$/,
      naming('currency', NOT_PAID),
    ],
    fits: isText,
  },
  {
    role: 'direction',
    name: 'Expense or income',
    headers: [
      /^((transaction|txn|entry) )?(type?|tipo|kind|art|direction|тип|类型|收 支)$/,
      /^(is )?(income|transfer)$|^details$/,
      /income.*expense|expense.*income|debit.*credit|credit.*debit|^(dr cr|cr dr|d c|af bij|in out|s h)$|soll haben/,
    ],
    shared: true,
  },
  { role: 'status', name: 'Status', headers: [/^(status|state)$/] },
];
