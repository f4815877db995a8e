import { readUnit, VITAL_NAMES, VITAL_TYPES, type VitalType } from '@/rules/health/units';
import { readOffset } from '@/rules/transfer/csv/dates';
import {
  dateRole,
  headerWords,
  isNumeric,
  isTime,
  NOTE_HEADER,
  type RoleFacts,
} from '@/rules/transfer/csv/roles';

/** How a header or a cell names each vital. */
const VITAL_WORDS: Record<VitalType, RegExp> = {
  bp: /blood ?pressure|\bbp\d?\b|^pressure|blutdruck|bloeddruk|blodtry[ck]|tension|pres+ion|давление|血压|血圧/,
  sugar:
    /^(?!.*(a1c|target|rate|ketone)).*(glu[ck]os|sugar|^bg\b|zucker|sukker|socker|suiker|gl[yiu]cemi|глюкоз|сахар|血糖)/,
  weight:
    /^(?!.*(fat|lean|muscle|bone|water|goal|target|ideal|change|loss|lost|trend|control)).*(weight|gewicht|poids|peso|vikt|vaegt|vekt|waga|body mass(?! index)|^вес|体重)/,
  sleep:
    /^((total|hours|minutes|time)( of)? )?(a?sleep|slept|schlaf(dauer)?|sommeil|sueno|slaap)( (duration|time|length))?( in)?( (h|hrs?|hours|mins?|minutes|s|secs?|seconds|hh? mm))?$/,
};

export function readVitalType(cell: string): VitalType | undefined {
  const words = headerWords(cell);
  return VITAL_TYPES.find((type) => VITAL_WORDS[type].test(words));
}

export function typeOfUnit(unit: string): VitalType | undefined {
  return (['sugar', 'weight'] as const).find((type) => readUnit(type, unit));
}

function hasDigit(cell: string): boolean {
  return /\d/.test(cell);
}

function isDuration(cell: string): boolean {
  return hasDigit(cell) && !/%|[ap]m$|\d[-/]\d|[a-z]{8}/i.test(cell);
}

/** In the order in which columns are given out. */
export const VITAL_ROLES = {
  // A night belongs to the morning on which it ends.
  date: dateRole(/^to$|\bend\b|^wake/),
  time: {
    name: 'Time',
    headers: [
      /^((measurement|reading|local) )?(time|(uhr)?zeit|heure|hora|ora|tijd|tid|время)( of day| hh mm.*| 24h)?$/,
    ],
    fits: isTime,
    shared: 'bySitting',
  },
  half: { name: 'AM or PM', headers: [/^am pm$/], shared: 'bySitting' },
  offset: {
    name: 'Offset from UTC',
    headers: [/offset|time ?zone|^tz$/],
    fits: (cell) => readOffset(cell) !== undefined,
  },
  person: {
    name: 'Person',
    headers: [/^(user|person|patient|profile|member|benutzer|who|name) ?(name|id|no|number)?$/],
  },
  systolic: {
    name: 'Systolic',
    headers: [/s[yi]stol|\b(sys|sbp)\b|^upper|bovendruk|систол|收缩压|最高血圧/],
    fits: isNumeric,
    shared: 'bySitting',
  },
  diastolic: {
    name: 'Diastolic',
    headers: [/diastol|onderdruk|диастол|舒张压|最低血圧/, /\b(dia|dbp)\b|^lower/],
    fits: isNumeric,
    shared: 'bySitting',
  },
  bp: {
    name: 'Pressure, as 120/80',
    headers: [VITAL_WORDS.bp, /sys.*dia/],
    fits: (cell) => /\d ?\/ ?\d/.test(cell),
    shared: true,
  },
  pulse: {
    name: 'Pulse',
    headers: [
      /\bpul(s[eo]?)?\b(?! pressure)|pouls|hartslag|пульс|脉搏|脈拍/,
      /heart ?rate|^(hr|bpm)\b/,
    ],
    fits: isNumeric,
    shared: 'bySitting',
  },
  unit: {
    name: 'Unit',
    headers: [/^((weight|glucose) )?(units?|uom|einheit|unite|unidad)$/],
    shared: true,
  },
  sugar: { name: VITAL_NAMES.sugar, headers: [VITAL_WORDS.sugar], fits: hasDigit, shared: true },
  weight: {
    name: VITAL_NAMES.weight,
    headers: [VITAL_WORDS.weight, /^(kg|lbs?)$/],
    fits: hasDigit,
    shared: 'bySitting',
  },
  sleep: {
    name: VITAL_NAMES.sleep,
    headers: [VITAL_WORDS.sleep, /^time in bed/],
    fits: isDuration,
  },
  sleepStage: {
    name: 'Part of sleep',
    headers: [/^(light|deep|rem|core)( sleep)?( duration)?( (h|hr|min|s|seconds))?$/],
    fits: isDuration,
    shared: true,
  },
  value: { name: 'Value', headers: [/^(value|reading|result|measurement|wert)\b/], fits: hasDigit },
  type: {
    name: 'What the value is',
    headers: [/^(type|kind|vital|metric|measure(ment)?)( type)?$/],
  },
  note: {
    name: 'Context',
    headers: [/^(context|tags?|meal( tag)?|description|rem)$/, NOTE_HEADER],
    shared: true,
  },
} satisfies Record<string, RoleFacts>;
