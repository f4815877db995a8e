import type { DecimalMark } from '@/rules/decimals';
import {
  findAsNeeded,
  findCourse,
  findDose,
  type Found,
  hasName,
  hasSecondDose,
  hasUnreadSteps,
  impliesDaily,
  isMedical,
  isToBeTaken,
  mayBeLessOften,
  mayBeMedicine,
  ONE_DOSE,
} from '@/rules/typing/doses';
import type { Meaning } from '@/rules/typing/meaning';
import { cover, type LineReading, namesOneDay, namesOnlyType } from '@/rules/typing/readLine';
import { type Part, simplify, titleWithout } from '@/rules/typing/title';
import { MEDICINE } from '@/rules/typing/vocabulary';
import type { EntryDraft } from './draft';
import { type Choices, fillDraft, type Present } from './fill';

const DAILY: Meaning = { repeat: { kind: 'daily' } };
const UNREAD_STEPS =
  'This schedule was not read. Write a taper as “40mg for 3 days then 20mg for 3 days at 8am”, or add it in More → Health → Medicines.';
const UNREAD_DOSES =
  'This schedule was not read. Give each time am or pm, and add a different dose as its own line.';
const UNREAD_REPEAT =
  'This schedule was not read. Say how often, as in “every monday”, “every other day” or “every day”.';

/** The fields that a line fills, the words that filled them, and a remark. */
type Filled = EntryDraft & {
  parts: Part[];
  hint?: string;
};

interface MedicineLine extends LineReading {
  line: string;
  /** Found before the rest was read, which would take its first step for the whole course. */
  taper?: Found;
  said: Meaning;
  chosen: Choices;
}

function without(line: string, found: (Found | undefined)[]): Pick<Filled, 'title' | 'parts'> {
  const parts = found
    .filter((part) => part !== undefined)
    .map((part) => ({ words: line.slice(part.start, part.end), ...part }))
    .sort((a, b) => a.start - b.start);
  return { title: titleWithout(line, parts), parts };
}

/** A taper is daily until its steps are over, and can be nothing else. */
function contradictsTaper({ said, chosen, doubt }: MedicineLine): boolean {
  const { repeat, onlyOn, span, until, count } = said;
  return (
    (repeat?.kind ?? 'daily') !== 'daily' ||
    !!(doubt ?? onlyOn ?? span ?? until ?? count ?? chosen.recurrence)
  );
}

/** Reads a line that mentions a medicine further. No time is made up: without one, Save asks for it. */
export function withMedicine(
  plain: Filled,
  typed: MedicineLine,
  present: Present,
  mark: DecimalMark,
): Filled {
  const { line, taper, said, chosen, parts, doubt } = typed;
  const words = simplify(typed.title).trim();
  const isTimed = !!(said.times ?? said.roughTimes)?.length;
  if (!isToBeTaken(words)) return plain;
  const repeats = !!(said.repeat ?? said.span ?? chosen.recurrence);
  const isMeant = chosen.isMedicine ?? (!!(taper ?? said.times?.[1]) || isMedical(words, repeats));
  if (plain.type !== 'reminder')
    return !chosen.type &&
      plain.type !== 'appointment' &&
      mayBeMedicine(words, isTimed || !!said.repeat, mark)
      ? { ...plain, hint: plain.hint ?? 'If this is a medicine to take, tap Reminder.' }
      : plain;

  const isUnread = hasUnreadSteps(typed.rest, taper) || (!!taper && contradictsTaper(typed));
  const isPlanned = taper ?? said.times ?? said.day ?? chosen.times ?? chosen.recurrence;
  const asNeeded = isUnread || isPlanned ? undefined : findAsNeeded(typed.rest);
  const course =
    (taper ?? said.repeat ?? chosen.recurrence) === undefined ? findCourse(typed.rest) : undefined;
  const rest = course
    ? typed.rest.replace(typed.rest.slice(course.start, course.end), cover)
    : typed.rest;
  const { dose = taper || asNeeded ? ONE_DOSE : undefined, part } = findDose(rest, mark);
  if (!isMeant && dose && chosen.isMedicine === undefined)
    return {
      ...plain,
      dose,
      hint: plain.hint ?? 'If this is a medicine to take, switch Medicine on.',
    };
  if (!isMeant || (!dose && (chosen.type || !MEDICINE.test(words)))) return { ...plain, dose };

  function fill(meaning: Meaning, read: (Found | undefined)[], dosePart?: Found): Filled {
    const named = without(line, [...read, dosePart]);
    const left = hasName(named.title) ? named : without(line, read);
    const draft = fillDraft(left.title, chosen, { ...meaning, type: 'reminder' }, present);
    const hasTime = (chosen.times ?? meaning.times ?? meaning.roughTimes)?.length;
    return { ...draft, ...left, times: hasTime ? draft.times : [], dose, isMedicine: !!dose };
  }
  const opening = parts.filter(({ meaning }) => namesOnlyType(meaning));
  const unread = (hint: string): Filled => ({ ...fill({}, opening), dose: dose && ONE_DOSE, hint });
  if (isUnread) return unread(UNREAD_STEPS);
  if (dose && hasSecondDose(simplify(line))) return unread(UNREAD_DOSES);
  // Words such as "every 6 hours" are then a limit, and stay in the title.
  if (asNeeded)
    return {
      ...fill(DAILY, [...opening, asNeeded], part),
      times: plain.times,
      alert: true,
      asNeeded: true,
      hint: undefined,
    };
  if (taper)
    return {
      ...fill({ ...said, ...DAILY }, [...parts, taper]),
      ...taper.meaning.dosing,
      hint: plain.hint,
    };
  const daily = !namesOneDay(parts) && impliesDaily(words, isTimed) && DAILY;
  const filled = fill({ ...daily, ...said, ...course?.meaning }, [...parts, course], part);
  const isDaily = filled.recurrence?.kind === 'daily' && !chosen.recurrence;
  if (isDaily && mayBeLessOften(simplify(line), filled.title, parts)) return unread(UNREAD_REPEAT);
  const isSingle =
    dose && !filled.recurrence && !namesOneDay(parts) && chosen.recurrence === undefined;
  const remark = isSingle ? 'This rings only once. Add “every day” if it repeats.' : undefined;
  return { ...filled, hint: (course ? doubt : plain.hint) ?? remark };
}
