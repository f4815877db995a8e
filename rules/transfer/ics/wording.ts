import type { PlannerItem } from '@/rules/planner/schema';
import { MAX_TITLE_LENGTH } from '@/rules/records/fields';
import { dayOf } from '@/rules/time/localTime';
import { formatDay } from '@/rules/time/wording';
import { shorten } from '@/rules/transfer/wording';
import { joinDetails } from '@/rules/words';
import { timeIn } from './clocks';
import { type Changes, type Entry, startName } from './entry';
import { propertiesOf, textOf } from './parse';

const UNTITLED = 'Untitled';
const WEB_ADDRESS = /^https?:/i;
const MARKUP = /<br\s*\/?>|<\/(a|b|i|u|p|li|div|span|strong|html-blob)>/i;
const TAG = /<\/?[a-z][\w-]*(\s[^<>]*)?\/?>/gi;
const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'", nbsp: ' ' };

/** Google writes formatted descriptions as HTML. */
function withoutMarkup(text: string): string {
  if (!MARKUP.test(text)) return text;
  return text
    .replace(/<a\s[^<>]*?href="([^"]*)"[^<>]*>(.{0,2000}?)<\/a>/gi, (_, address, label) =>
      label.includes(address) ? label : `${label} (${address})`,
    )
    .replace(/<li\b[^<>]*>/gi, '• ')
    .replace(/<br\s*\/?>|<[uo]l>|<\/(p|li|div|tr|h\d)>/gi, '\n')
    .replace(TAG, '')
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (_, name: keyof typeof ENTITIES) => ENTITIES[name])
    .trim();
}

function summaryOf({ component }: Entry): string {
  return textOf(component, 'summary').replace(/\s+/g, ' ');
}

/** An occurrence with no title of its own takes that of its `series`. */
export function wordsOf(
  entry: Entry,
  series: Entry,
  changes: Changes,
): Pick<PlannerItem, 'title' | 'notes' | 'place'> {
  const { component } = entry;
  const summary = summaryOf(entry) || summaryOf(series);
  const title = shorten(summary, MAX_TITLE_LENGTH);
  if (!title) changes.add(`It has no title, so it is called “${UNTITLED}”.`);
  if (title !== summary) changes.add('Its title is shortened. The whole of it is in the notes.');
  const attachments = propertiesOf(component, 'attach').map(({ value }) => value);
  const links = attachments.filter((value) => WEB_ADDRESS.test(value));
  if (links.length < attachments.length) changes.add('Its attached file is left out.');
  // Apple puts a place's name and its address on separate lines.
  const place =
    textOf(component, 'location')
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean)
      .join(', ') || undefined;
  const notes = [
    title !== summary && summary,
    withoutMarkup(textOf(component, 'description')),
    textOf(component, 'url'),
    ...links,
  ];
  return { title: title || UNTITLED, notes: notes.filter(Boolean).join('\n\n'), place };
}

/** How the preview names an entry: "Dentist · 8 Jan 2027". */
export function describeEntry(entry: Entry): string {
  const { component, clocks } = entry;
  const name = startName(entry);
  const start = name && clocks.stamp(component, name);
  return joinDetails(
    shorten(summaryOf(entry), MAX_TITLE_LENGTH) || UNTITLED,
    start && formatDay(dayOf(timeIn(clocks.phone, start)), 'short'),
  );
}
