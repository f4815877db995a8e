import ICAL from 'ical.js';
import type { Steps } from '@/rules/steps';

export interface Property {
  value: string;
  params: Partial<Record<string, string>>;
}

/** A calendar, or an event, alarm or zone in one. Names are in lower case. */
export interface Component {
  name: string;
  properties: Map<string, Property[]>;
  children: Component[];
  /** False when the file breaks off inside it. */
  whole: boolean;
}

const LINES_PER_STEP = 200;
const TOP_LEVEL = new Set(['vevent', 'vtodo', 'vjournal', 'vfreebusy', 'vtimezone']);
const TEXTS = ['summary', 'description', 'location', 'uid', 'tzid'];
const CONTROL_CODES = /[\0-\x08\x0b-\x1f]/g;
const UNUSED = /^(attendee|organizer|dtstamp|created|transp|class|x-(?!wr-t|.*-allday))/i;

// Only text is decoded. ical.js cuts dates at fixed places, which garbles those of lax writers.
const DESIGN = {
  ...ICAL.design.icalendar,
  value: { text: ICAL.design.icalendar.value.text },
  property: Object.fromEntries(TEXTS.map((name) => [name, { defaultType: 'text' }])),
};

export function propertiesOf(component: Component, name: string): Property[] {
  return component.properties.get(name) ?? [];
}

export function textOf(component: Component, name: string): string {
  return component.properties.get(name)?.[0]?.value.trim() ?? '';
}

export function keywordOf(component: Component, name: string): string {
  return textOf(component, name).toUpperCase();
}

/** One folded line of a file. */
export function writeProperty(name: string, value: string, params = {}): string {
  const property = [name, params, TEXTS.includes(name) ? 'text' : 'unknown', value];
  // ical.js escapes line feeds, but would let a carriage return start a new line.
  const line = ICAL.stringify.property(property, DESIGN, true).replace(CONTROL_CODES, '');
  return ICAL.helpers.foldline(line);
}

function addProperty(component: Component, line: string): void {
  try {
    const [name, params, , value] = ICAL.parse.property(line.replace(CONTROL_CODES, ''), DESIGN);
    if (value === '') return;
    const others = component.properties.get(name);
    if (others) others.push({ value, params });
    else component.properties.set(name, [{ value, params }]);
  } catch {
    // Some writers misplace a closing quote. Any other line that fails is no property at all.
    if (line.includes('"')) addProperty(component, line.replaceAll('"', ''));
  }
}

function newComponent(name: string): Component {
  return { name, properties: new Map(), children: [], whole: true };
}

function readLine(line: string, open: Component[], calendars: Component[]): void {
  const edge = /^\s*(?:(begin)|end):\s*([\w-]+)/i.exec(line);
  if (!edge) {
    if (open.length > 0 && !UNUSED.test(line)) addProperty(open.at(-1)!, line);
    return;
  }
  const name = edge[2]!.toLowerCase();
  if (!edge[1]) {
    const depth = open.findLastIndex((component) => component.name === name);
    if (depth >= 0) open.length = depth;
    return;
  }
  if (name === 'vcalendar' || (open.length === 0 && TOP_LEVEL.has(name))) {
    calendars.push(newComponent('vcalendar'));
    open.splice(0, open.length, calendars.at(-1)!);
  }
  if (name === 'vcalendar' || open.length === 0) return;
  if (TOP_LEVEL.has(name)) open.length = 1;
  const component = newComponent(name);
  open.at(-1)!.children.push(component);
  open.push(component);
}

/** Gives ical.js a line at a time, so that the work can pause and a bad line spoils no other. */
export function* parseCalendars(text: string): Steps<Component[]> {
  const calendars: Component[] = [];
  const open: Component[] = [];
  const rows = /[^\r\n]+/g;
  let line = '';
  for (let row = rows.exec(text), count = 1; row; row = rows.exec(text), count++) {
    if (row[0][0] === ' ' || row[0][0] === '\t') {
      line += row[0].slice(1);
    } else {
      readLine(line, open, calendars);
      line = row[0];
    }
    if (count % LINES_PER_STEP === 0) yield row.index / text.length;
  }
  readLine(line, open, calendars);
  for (const component of open) component.whole = false;
  return calendars;
}
