import { fold } from '@/rules/search/fold';
import { canBeDate, readClock } from './dates';
import { splitNumber } from './numbers';

/** What a column can mean, and how to tell that it does. */
export interface RoleFacts {
  name: string;
  /** Matched against `headerWords`, the surest first. */
  headers: RegExp[];
  /** Whether a cell is of the right sort. */
  fits?(cell: string): boolean;
  /** Several columns can have this role at once: any, or one for each sitting. */
  shared?: true | 'bySitting';
}

/** "timestampUnixMs" and "Débit (€)" as "timestamp unix ms" and "debit". */
export function headerWords(header: string): string {
  return fold(header.slice(0, 100).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .replace(/\s+/g, ' ')
    .trim();
}

/** What tells apart several readings in one row. */
export const SITTING =
  /\b(am(?! pm)|(?<!am )pm|morning|(after)?noon|evening|night|(morgen|mittag|abend)s?|matin|soir|left|right)\b|\d(st|nd|rd)?\b/g;

export function isNumeric(cell: string): boolean {
  return (splitNumber(cell)?.label.length ?? Infinity) <= 6;
}

export function isTime(cell: string): boolean {
  return /\d:\d\d/.test(cell) || !!readClock(cell);
}

export const DATE_HEADER =
  /date|datum|timestamp|zeitstempel|\b(data|dato|day|fecha|tarih|tanggal|buchungstag)\b|дата|日期|日付|測定日/;

export function dateRole(preferred: RegExp): RoleFacts {
  return {
    name: 'Date',
    headers: [
      /^date$/,
      preferred,
      new RegExp(`^(?!.*(birth|geburt|updat|modif|export|due)).*(${DATE_HEADER.source})`),
      /time|zeit|period|when|created|时间/,
    ],
    fits: canBeDate,
  };
}

export const NOTE_HEADER =
  /\b(notes?|memo|comments?|remarks?|notiz(en)?|bemerkung(en)?|kommentar|notas?|notat(er)?|commentaires?|comentarios?|opmerking(en)?)\b|заметк|комментари|备注|メモ/;
