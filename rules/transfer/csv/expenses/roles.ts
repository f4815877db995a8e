import { looksLikeDate } from '@/rules/transfer/csv/dates';
import { dateRole, isNumeric, NOTE_HEADER, type RoleFacts } from '@/rules/transfer/csv/roles';

const AMOUNT =
  'amount|amt|(buchungs|brutto|gesamt|rechnungs)?betrag|umsatz|montant|importe?|importo|monto|valor|bedrag|belopp|belo[bp]|kwota|castka|osszege?|tutar|jumlah|сумма|金额|金額';
const OUT =
  'debits?|debito|debet|withdrawals?|outflow|out|spent|spending|expenses?|soll|ausgaben?|belastung(en|sbetrag)?|lastschrift|cargos?|gastos?|depenses?|uscite|addebit[io]|支出';
const IN =
  'credits?|credito|deposits?|inflow|(money|paid) in|^in$|received|income|haben|einnahmen?|gutschrift(en|sbetrag)?|abonos?|ingresos?|recettes?|entrate|accredit[io]|收入|収入';
const FEE =
  'fees?|commission[ei]?|gebue?hr(en)?|frais|comision(es)?|comissao|prowizja|комиссия|手续费';
const NOT_PAID =
  'balance|saldo|solde|original|foreign|fremdwahrung|local|split|tax|vat|budget|limit|card|date|id|no|number';
const PAYEE =
  /^(title|titel|name|naam( tegenpartij)?|desc|items?|what|shop|store|text|tekst|(merchant|payee|vendor|recipient|counter ?party)( name)?|(partner|target) name|handler|handelaar|commercant|commerciante|交易对方|商户名称|商品|摘要|内容)$|^(texte|testo|opis|tytul(em)?|historico)\b|(buchungs|umsatz)text|odbiorca|descri[pcz]|details|narrati|particulars|beschreibung|verwendungszweck|empfanger|begue?nstigter|libelle|concepto|omschrijving|causale|описание/;

function naming(words: string, without: string): RegExp {
  return new RegExp(`^(?!.*\\b(${without})\\b)(.* )?(${words})( |$)`);
}

/** "Valuta" is a currency in some languages and a value date in others. */
function canBeCurrency(cell: string): boolean {
  return !/^[-+\d.,\s]+$/.test(cell) && !looksLikeDate(cell);
}

/** In the order in which columns are given out. */
export const EXPENSE_ROLES = {
  date: dateRole(
    /^(transaction|trans|txn|purchase|started) date|^(transaktions|einkaufs|kauf|beleg)datum|^dat[ae] .*(achat|acquisto)/,
  ),
  debit: { name: 'Money out', headers: [naming(OUT, `${IN}|${NOT_PAID}`)], fits: isNumeric },
  credit: { name: 'Money in', headers: [naming(IN, `${OUT}|${NOT_PAID}`)], fits: isNumeric },
  amount: {
    name: 'Amount',
    headers: [
      /^(converted|billing|billed|home) amount/,
      new RegExp(`^(${AMOUNT})( [a-z]{3})?$`),
      naming(AMOUNT, `${FEE}|${NOT_PAID}`),
      naming('total|sum|summe|gross|brutto', `${FEE}|${NOT_PAID}`),
      naming(`costs?|price|paid|value|kosten|preis|prix|precio|${OUT}`, NOT_PAID),
      // In a list of fees, they are the amounts.
      naming(`${AMOUNT}|total`, NOT_PAID),
    ],
    fits: isNumeric,
  },
  fee: {
    name: 'Fee',
    headers: [naming(FEE, 'after|before|incl|including|excl|excluding|rate|id')],
    fits: isNumeric,
  },
  category: {
    name: 'Category',
    headers: [/^category( name)?$/, /\b[ck]ategor(?!.* id$)|категория|分类|expense type/],
  },
  note: {
    name: 'Note',
    headers: [PAYEE, NOTE_HEADER, /^expense( name)?$/],
    fits: (cell) => !/^(debit|credit|check|dslip)$/i.test(cell),
    shared: true,
  },
  currency: {
    name: 'Currency',
    headers: [
      /^(currency|ccy|wa(e)?hrung|devise|monnaie|munt|moneda|moeda|divisa|valuta|waluta|валюта|币种)( code)?$/,
      naming('currency|.+币种', `${FEE}|${NOT_PAID}`),
    ],
    fits: canBeCurrency,
  },
  direction: {
    name: 'Expense or income',
    headers: [
      /^((transaction|txn|entry) )?(type?|tipo|kind|art|direction|тип|类型|收 支)$/,
      /^(is )?(income|transfer)$|^details$/,
      /income.*expense|expense.*income|debit.*[ck]redit|[ck]redit.*debit|^(dr cr|cr dr|d c|af bij|in out|s h)$|soll haben/,
    ],
    shared: true,
  },
  status: { name: 'Status', headers: [/^(status|state)$/] },
  foreignAmount: { name: 'Foreign amount', headers: [/^foreign amount$/] },
  foreignCurrency: { name: 'Foreign currency', headers: [/^foreign currency$/] },
  rate: { name: 'Rate of the foreign amount', headers: [/^rate$/] },
} satisfies Record<string, RoleFacts>;
