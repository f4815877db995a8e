import { groupBy, groupInSteps } from '@/rules/groupBy';
import { memoizeForGood } from '@/rules/memoize';
import { eachInSteps, type Steps, within } from '@/rules/steps';
import type { ImportPlan, Remark } from '@/rules/transfer/importPlan';
import type { Interview, Topic } from '@/rules/transfer/questions';
import { quote, shorten } from '@/rules/transfer/wording';
import { countOf, joinDetails } from '@/rules/words';
import type { Layout, Role } from './columns';
import { settleDateOrder } from './dateOrder';
import { type Dated, dayFrom, splitDate } from './dates';
import type { Line } from './parse';
import { DATE_HEADER, headerWords } from './roles';
import { type Column, isBlank, type Sheet } from './sheet';

export interface Cell extends Omit<Column, 'samples'> {
  text: string;
  role: Role;
  column: number;
}

const MAX_NOTE_IN_REMARK = 60;
const MAX_OFFERED = 20;
const OTHER_TABLE = 'Part of another table. Import that as a file of its own.';
const FILLER = /^[-–—/]*$/;
const TIME_ALONE = /^\d\d?:\d\d(:\d\d)?\s?([ap]m)?$/i;

/** Reads a sheet's cells by what they mean, and collects what became of its rows. */
export class SheetReader {
  /** About the file as a whole. */
  readonly warnings: Remark[] = [];
  readonly added = new Set<Line>();
  readonly columns: Map<Role | null | undefined, number[]>;
  private readonly remarks: { line: Line; list: 'adjusted' | 'leftOut'; reason: string }[] = [];

  constructor(
    readonly sheet: Sheet,
    { roles }: Layout,
    readonly interview: Interview,
  ) {
    this.columns = groupBy(roles.keys(), (i) => roles[i]);
  }

  /** Those that are not blank. */
  cells(line: Line, ...roles: Role[]): Cell[] {
    const found: Cell[] = [];
    for (const role of roles) {
      this.columns.get(role)?.forEach((column) => {
        const text = line.cells[column];
        const { header, sitting } = this.sheet.columns[column]!;
        if (text && !isBlank(text)) found.push({ text, header, sitting, role, column });
      });
    }
    return found;
  }

  /** A reading's own time or pulse: by their headers, else in the same order, else by place. */
  beside(line: Line, { column, role: ownRole }: Cell, role: Role): Cell | undefined {
    if (!this.columns.has(role)) return undefined;
    const sitting = (i: number): string => this.sheet.columns[i]!.sitting;
    const [own, all] = [this.columns.get(ownRole)!, this.columns.get(role)!];
    if (own.length === 1 && all.length === 1) return this.cells(line, role)[0];
    const named = all.filter((i) => sitting(i) && sitting(i) === sitting(column));
    const open = all.filter((i) => !sitting(i) || !own.map(sitting).includes(sitting(i)));
    const inOrder = all.length === own.length ? all[own.indexOf(column)] : undefined;
    const byPlace =
      role === 'pulse'
        ? open.find((i) => own.findLast((start) => start < i) === column)
        : (open.findLast((i) => i < column) ?? open[0]);
    const partner = named.length === 1 ? named[0] : (inOrder ?? byPlace);
    return this.cells(line, role).find((cell) => cell.column === partner);
  }

  /** The user's own words, in which "None" is not a blank. */
  words(line: Line, role: Role): string {
    const texts = this.columns.get(role)?.map((i) => line.cells[i]) ?? [];
    if (texts.length < 2) return texts[0] ?? '';
    return joinDetails(...new Set(texts.filter((text = '') => !FILLER.test(text))));
  }

  note(line: Line): string {
    return this.words(line, 'note').replace(FILLER, '');
  }

  /** It is reported only if the row is `added`. */
  adjust(line: Line, reason: string): void {
    this.remarks.push({ line, list: 'adjusted', reason });
  }

  leaveOut(line: Line, reason: string | void): void {
    if (reason) this.remarks.push({ line, list: 'leftOut', reason });
  }

  *keep<Row extends { line: Line }>(
    rows: Row[],
    whyNot: (row: Row) => string | void,
  ): Steps<Row[]> {
    const kept: Row[] = [];
    yield* eachInSteps(rows, (row) => {
      const reason = whyNot(row);
      if (reason) this.leaveOut(row.line, reason);
      else kept.push(row);
    });
    return kept;
  }

  /** Where rows are of several currencies or people, asks which come in. */
  *keepChosen<Row extends { line: Line }>(
    rows: Row[],
    topic: Topic,
    text: string,
    nameOf: (row: Row) => string,
  ): Steps<Row[]> {
    const byName = yield* within(0, 0.5, groupInSteps(rows, nameOf));
    const groups = [...byName].sort((a, b) => b[1].length - a[1].length);
    if (groups.length < 2) return rows;
    const options = [...groups.slice(0, MAX_OFFERED), ['all', rows] as const].map(
      ([value, of]) => ({
        value,
        label: of === rows ? 'All of them' : `Only ${value || 'those without a name'}`,
        detail: countOf(of.length, 'row'),
      }),
    );
    const chosen = this.interview.settle({ topic, text, options });
    const keeping = this.keep(rows, (row) =>
      chosen === 'all' || chosen === nameOf(row) ? '' : `You did not choose ${quote(nameOf(row))}.`,
    );
    return yield* within(0.5, 1, keeping);
  }

  /** Its remarks are in the order of the file. */
  *plan(rows: ImportPlan['rows'], alreadyHere: number): Steps<ImportPlan> {
    const plan: ImportPlan = { rows, alreadyHere, adjusted: this.warnings, leftOut: [] };
    for (const { number } of this.sheet.above) this.leaveOut({ number, cells: [] }, OTHER_TABLE);
    this.remarks.sort((a, b) => a.line.number - b.line.number);
    yield* eachInSteps(this.remarks, ({ line, list, reason }) => {
      const note = shorten(this.note(line) || this.words(line, 'category'), MAX_NOTE_IN_REMARK);
      const about = joinDetails(`Row ${line.number}`, note);
      if (list === 'leftOut' || this.added.has(line)) plan[list].push({ about, reason });
    });
    return plan;
  }

  /** Whether a row names every column that is used just as the header does. */
  private repeatsHeader({ cells }: Line): boolean {
    return [...this.columns].every(
      ([role, places]) => !role || places.every((i) => cells[i] === this.sheet.columns[i]!.header),
    );
  }

  /** Leaves out rows that lack a date or overrun the header, or for which `visit` gives a reason. */
  *eachDated(visit: (line: Line, when: Dated) => string | void): Steps<void> {
    const { lines, columns } = this.sheet;
    const dateOf = (line: Line): string => this.words(line, 'date');
    const order = yield* within(0, 0.25, settleDateOrder(lines, dateOf, this.interview));
    let { width } = this.sheet;
    let inOtherTable = false;
    // Some exports give each day a row of its own, above rows that have only a time.
    const hasHeadings = lines.slice(0, 3).some((line) => TIME_ALONE.test(dateOf(line)));
    let heading = '';
    const readDate = memoizeForGood((text: string): Dated | undefined => {
      const written = splitDate(text);
      const day = written && dayFrom(written, order);
      return day && { ...written, day };
    });
    const read = (line: Line): void => {
      const text = dateOf(line);
      const when = readDate(TIME_ALONE.test(text) ? `${heading} ${text}` : text);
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
      } else this.leaveOut(line, visit(line, when));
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
