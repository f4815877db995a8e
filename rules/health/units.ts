export const VITAL_TYPES = ['bp', 'sugar', 'weight', 'sleep'] as const;
export type VitalType = (typeof VITAL_TYPES)[number];

export const VITAL_NAMES: Record<VitalType, string> = {
  bp: 'Blood pressure',
  sugar: 'Blood sugar',
  weight: 'Weight',
  sleep: 'Sleep',
};

export type Unit = 'mmHg' | 'mg/dL' | 'mmol/L' | 'kg' | 'lb' | 'h';

interface UnitFacts {
  /** One of this unit, in the first unit of its vital. */
  factor: number;
  /** The decimals that a converted or averaged figure deserves. */
  decimals: number;
  /** Matches the letters of its usual spellings. */
  spelling: RegExp;
}

export const UNITS: Record<Unit, UnitFacts> = {
  mmHg: { factor: 1, decimals: 0, spelling: /^mmhg$/ },
  'mg/dL': { factor: 1, decimals: 0, spelling: /^(mg|milligram)/ },
  'mmol/L': { factor: 18, decimals: 1, spelling: /^(mmol|millimol)/ },
  kg: { factor: 1, decimals: 1, spelling: /^(kgs?$|kilo)/ },
  lb: { factor: 0.45359237, decimals: 1, spelling: /^(lb|pound)s?$/ },
  h: { factor: 1, decimals: 3, spelling: /^(h|hrs?|hours?)$/ },
};

export const UNITS_OF: Record<VitalType, readonly [Unit, ...Unit[]]> = {
  bp: ['mmHg'],
  sugar: ['mg/dL', 'mmol/L'],
  weight: ['kg', 'lb'],
  sleep: ['h'],
};

export const MAX_MMOL = 40;

/** Reads "lbs", "MMOL/l" or "hours". Undefined when the text names no unit of this vital. */
export function readUnit(type: VitalType, text: string): Unit | undefined {
  if (UNITS_OF[type].includes(text as Unit)) return text as Unit;
  const letters = text.toLowerCase().replace(/[^a-z]/g, '');
  return UNITS_OF[type].find((unit) => UNITS[unit].spelling.test(letters));
}

/** A stored reading's unit. A restored one may name none, and then sugar goes by its size. */
export function unitOf(reading: { type: VitalType; unit: string; value?: number | null }): Unit {
  const { type, unit, value } = reading;
  const small = type === 'sugar' && (value ?? Infinity) <= MAX_MMOL;
  return readUnit(type, unit) ?? (small ? 'mmol/L' : UNITS_OF[type][0]);
}

export function convert(value: number, from: Unit, to: Unit): number {
  return from === to ? value : (value * UNITS[from].factor) / UNITS[to].factor;
}
