import { type DecimalMark, groupThousands } from '@/rules/decimals';
import { MAX_TITLE_LENGTH } from '@/rules/records/fields';
import { countCharacters } from '@/rules/words';
import type { Note } from './schema';

export const MAX_NOTE_LENGTH = 100_000;

/** How many characters too long the title and the rest of a note are. */
export interface Excess {
  title: number;
  content: number;
}

export function noteLength({ body, items }: Pick<Note, 'body' | 'items'>): number {
  return countCharacters(body + items.map(({ text }) => text).join(''));
}

/** A restored note can be over a limit already. It stays editable as long as it does not grow. */
export function excessOf(note: Note, opened: Note): Excess {
  function over(measure: (note: Note) => number, limit: number): number {
    const length = measure(note);
    return length > limit ? Math.max(0, length - Math.max(limit, measure(opened))) : 0;
  }
  return {
    title: over(({ title }) => countCharacters(title.trim()), MAX_TITLE_LENGTH),
    content: over(noteLength, MAX_NOTE_LENGTH),
  };
}

/** What can be saved of `note`: a part that is too long stays as it last fitted. */
export function withinLimits(note: Note, excess: Excess, fitted: Note): Note {
  const { title } = excess.title > 0 ? fitted : note;
  const { body, items } = excess.content > 0 ? fitted : note;
  return { ...note, title, body, items };
}

export function describeExcess(characters: number, mark: DecimalMark): string {
  const limit = groupThousands(MAX_NOTE_LENGTH, mark);
  return `A note holds ${limit} characters. Remove ${groupThousands(characters, mark)} to save it.`;
}
