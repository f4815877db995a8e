import { groupBy } from '@/rules/groupBy';
import { eachInSteps, type Steps, within } from '@/rules/steps';
import type { Day } from '@/rules/time/days';
import type { LocalTime } from '@/rules/time/localTime';
import type { Remark } from '@/rules/transfer/importPlan';
import type { Interview } from '@/rules/transfer/questions';
import { quote, shorten } from '@/rules/transfer/wording';
import { joinDetails } from '@/rules/words';
import type { Layout } from './columns';
import { settleDateOrder } from './dateOrder';
import { type DateOrder, splitDate, type WrittenDate } from './dates';
import type { Line } from './parse';
import { DATE_HEADER, headerWords, type Role } from './roles';
import { isBlank, type Sheet } from './sheet';

export interface Cell {
  text: string;
  header: string;
}

const MAX_NOTE_IN_REMARK = 60;
const OTHER_TABLE = 'Part of another table. Import that as a file of its own.';
const FILLER = /^[-–—/]*$/;
const TIME_ALONE = /^\d\d?:\d\d(:\d\d)?\s?([ap]m)?$/i;

/** Reads a sheet's cells by what they mean, and collects why rows were left out. */
export class SheetReader {
  private readonly columns: Map<Role | null | undefined, number[]>;
  private readonly reasons = new Map<Line, string[]>();

  constructor(
    private readonly sheet: Sheet,
    { roles }: Layout,
  ) {
    this.columns = groupBy(roles.keys(), (i) => roles[i]);
  }

  /** Those that are not blank. */
  cells(line: Line, role: Role): Cell[] {
    const found: Cell[] = [];
    this.columns.get(role)?.forEach((i) => {
      const text = line.cells[i];
      if (text && !isBlank(text)) found.push({ text, header: this.sheet.columns[i]!.header });
    });
    return found;
  }

  /** The user's own words, in which "None" is not a blank. */
  words(line: Line, role: Role): string {
    const texts = this.columns.get(role)?.map((i) => line.cells[i]) ?? [];
    if (texts.length < 2) return texts[0] ?? '';
    return joinDetails(...new Set(texts.filter((text = '') => !FILLER.test(text))));
  }

  remark(line: Line, reason: string): Remark {
    const note = this.words(line, 'note') || this.words(line, 'category');
    return { about: joinDetails(`Row ${line.number}`, shorten(note, MAX_NOTE_IN_REMARK)), reason };
  }

  leaveOut(line: Line, reason: string): void {
    this.reasons.set(line, [...(this.reasons.get(line) ?? []), reason]);
  }

  /** In the order of the file. */
  *leftOut(): Steps<Remark[]> {
    const remarks = this.sheet.above.map(({ number }) => ({
      about: `Row ${number}`,
      reason: OTHER_TABLE,
    }));
    yield* eachInSteps(this.sheet.lines, (line) =>
      this.reasons.get(line)?.forEach((reason) => remarks.push(this.remark(line, reason))),
    );
    return remarks;
  }

  /** Whether a row names every column that is used just as the header does. */
  private repeatsHeader({ cells }: Line): boolean {
    return [...this.columns].every(
      ([role, places]) => !role || places.every((i) => cells[i] === this.sheet.columns[i]!.header),
    );
  }

  /** Visits the rows that have a date and fit the header, and leaves out the others. */
  *eachDated(
    interview: Interview,
    resolve: (date: WrittenDate, order: DateOrder) => Day | LocalTime | undefined,
    visit: (line: Line, when: Day | LocalTime) => void,
  ): Steps<void> {
    const { lines, columns } = this.sheet;
    const dateOf = (line: Line): string => this.words(line, 'date');
    const order = yield* within(0, 0.25, settleDateOrder(lines, dateOf, interview));
    let { width } = this.sheet;
    let inOtherTable = false;
    // Some exports give each day a row of its own, above rows that have only a time.
    const hasHeadings = lines.slice(0, 3).some((line) => TIME_ALONE.test(dateOf(line)));
    let heading = '';
    const read = (line: Line): void => {
      const text = dateOf(line);
      const written = splitDate(TIME_ALONE.test(text) ? `${heading} ${text}` : text);
      const when = written && resolve(written, order);
      if (when && hasHeadings && line.cells.filter(Boolean).length === 1) {
        heading = text;
      } else if (!when && text && this.repeatsHeader(line)) {
        inOtherTable = false;
        width = line.cells.length;
      } else if (!when && isHeader(line)) {
        inOtherTable = line.cells.some((cell, i) => cell && !columns[i]?.header.startsWith(cell));
      } else if (inOtherTable) {
        this.leaveOut(line, OTHER_TABLE);
      } else if (!when) {
        this.leaveOut(line, isBlank(text) ? 'No date.' : `${quote(text)} is not a date.`);
      } else if (line.cells.slice(width).some(Boolean)) {
        this.leaveOut(line, 'It has more cells than there are columns.');
      } else visit(line, when);
    };
    yield* within(0.25, 1, eachInSteps(lines, read));
  }
}

function isHeader({ cells }: Line): boolean {
  return (
    cells.filter(Boolean).length > 1 &&
    cells.every((cell) => !/\d/.test(cell)) &&
    cells.some((cell) => DATE_HEADER.test(headerWords(cell)) || /\btime$/i.test(cell))
  );
}
