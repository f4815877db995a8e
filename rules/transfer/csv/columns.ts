import { canBeDate, looksLikeDate } from './dates';
import { kindNamed } from './expenses/kinds';
import { EXPENSE_ROLES } from './expenses/roles';
import { headerWords, type RoleFacts, SITTING } from './roles';
import type { Column, Sheet } from './sheet';
import { FINDERS, showsMoney } from './unnamed';
import { readVitalType, typeOfUnit, VITAL_ROLES } from './vitals/roles';

type TableKind = 'expenses' | 'vitals';
export type Role = keyof typeof EXPENSE_ROLES | keyof typeof VITAL_ROLES;

/** What a table holds, and what each of its columns means. */
export interface Layout {
  kind: TableKind;
  roles: (Role | null)[];
}

export function rolesOf(kind: TableKind): Map<Role, RoleFacts> {
  const facts = kind === 'expenses' ? EXPENSE_ROLES : VITAL_ROLES;
  return new Map(Object.entries(facts) as [Role, RoleFacts][]);
}

const READINGS: Role[] = ['systolic', 'bp', 'sugar', 'weight', 'sleep', 'sleepStage'];

const MONEY_HEADER = /^(amount|debit)|price|cost|currency/i;

function mostlyFits({ samples }: Column, fits: (cell: string) => boolean = () => true): boolean {
  return samples.filter(fits).length * 3 >= samples.length;
}

function holdsCompactDates({ samples }: Column): boolean {
  return samples.length > 0 && samples.every((cell) => /^\d{8}$/.test(cell) && canBeDate(cell));
}

export function guessColumns({ columns }: Sheet, kind: TableKind): Layout {
  const roles: Layout['roles'] = columns.map(() => null);
  const stems = columns.map(({ header }) => headerWords(header).replace(SITTING, '').trim());
  // With and without what is in brackets.
  const names = columns.map(({ header }) => [header, header.split(/[([]/)[0]!].map(headerWords));
  for (const [role, { headers, fits, shared }] of rolesOf(kind)) {
    const free = [...columns.keys()].filter((i) => !roles[i] && mostlyFits(columns[i]!, fits));
    const namesOf = (i: number): string[] =>
      names[i]!.concat(shared === 'bySitting' ? stems[i]! : []);
    const found = headers.flatMap((pattern) =>
      free.filter((i) => namesOf(i).some((name) => pattern.test(name))),
    );
    if (role === 'date') {
      found.push(
        columns.findIndex((one) => one.samples[0] && mostlyFits(one, looksLikeDate)),
        columns.findIndex(holdsCompactDates),
      );
    }
    const best = found.find((i) => columns[i]?.samples[0]) ?? found[0] ?? -1;
    const alike = found.filter((i) => stems[i] === stems[best]);
    // Each of two amounts is followed by its own currency.
    const own =
      role === 'currency' && (alike.find((i) => i > roles.indexOf('amount')) ?? alike.at(-1));
    for (const i of shared === true ? found : shared ? alike : [own || best])
      if (i >= 0) roles[i] = role;
  }
  const having = (...wanted: Role[]): Column[] =>
    columns.filter((_, i) => wanted.some((role) => role === roles[i]));
  // One part of sleep is not a night.
  if (having('sleepStage').length === 1) roles[roles.indexOf('sleepStage')] = null;
  if (having('rate')[0] && !having('foreignAmount')[0]) roles[roles.indexOf('rate')] = null;
  for (const [role, find] of FINDERS[kind]) {
    // A "Type" may list kinds of payment, while another column says which way the money went.
    if (role !== 'direction' && roles.includes(role)) continue;
    const free = columns.filter(({ samples }, i) => !roles[i] && samples.length > 0);
    const column = find({ all: columns, free, having });
    if (column) roles[columns.indexOf(column)] = role;
  }
  return { kind, roles };
}

function has({ roles }: Layout, ...wanted: Role[]): boolean {
  return wanted.some((role) => roles.includes(role));
}

export function guessLayout(sheet: Sheet): Layout {
  const [expenses, vitals] = [guessColumns(sheet, 'expenses'), guessColumns(sheet, 'vitals')];
  const samplesOf = (role: Role): string[] =>
    sheet.columns[vitals.roles.indexOf(role)]?.samples ?? [];
  if (has(vitals, 'systolic', 'bp') || samplesOf('type').some(readVitalType)) return vitals;
  // "Glucose value" and "Total body water" would pass for amounts, and a shopping list has weights.
  const aboutMoney = sheet.columns.some(({ header }) => MONEY_HEADER.test(header));
  const units = has(vitals, 'value') ? samplesOf('unit') : [];
  const measured = has(vitals, ...READINGS) || (units.length > 0 && units.every(typeOfUnit));
  return measured && !aboutMoney ? vitals : withoutBareValue(sheet, expenses);
}

/** With nothing else that speaks of money, "Value" or a habit's "Amount" may be a count. */
function withoutBareValue({ columns }: Sheet, layout: Layout): Layout {
  const index = layout.roles.indexOf('amount');
  const { header = '', samples = [] } = columns[index] ?? {};
  const isBare = /^value$/i.test(header) || columns.some((one) => /^habit/i.test(one.header));
  const types = columns[layout.roles.indexOf('direction')]?.samples;
  const isMoney = has(layout, 'currency') || types?.some(kindNamed) || samples.some(showsMoney);
  return isBare && !isMoney ? withRole(layout, index, null) : layout;
}

/** Takes the role from any other column, unless columns can share it. */
export function withRole(layout: Layout, column: number, role: Role | null): Layout {
  const shared = role && rolesOf(layout.kind).get(role)?.shared;
  const others = layout.roles.map((old) => (old === role && !shared ? null : old));
  return { ...layout, roles: others.map((old, i) => (i === column ? role : old)) };
}

/** What must still be chosen before the table can be read. */
export function layoutProblem(layout: Layout): string | undefined {
  if (!has(layout, 'date')) return 'Choose the column that holds the date.';
  if (layout.kind === 'expenses') {
    return has(layout, 'amount', 'debit', 'credit')
      ? undefined
      : 'Choose the column that holds the amount.';
  }
  const count = (role: Role): number => layout.roles.filter((one) => one === role).length;
  if (count('systolic') !== count('diastolic'))
    return 'Choose a diastolic for each systolic column.';
  return has(layout, ...READINGS, 'value') ? undefined : 'Choose a column that holds a reading.';
}
