import { Refusal } from '@/rules/refusal';

/** Wraps what was thrown where only Daykeep's own code ran, so that the phone is not blamed. */
export class Bug extends Error {
  override name = 'Bug';
}

const BUGS = [Bug, TypeError, RangeError, ReferenceError];
const MAX_CAUSES = 4;
const MAX_FRAMES = 12;

/** Neither AsyncStorage nor expo-file-system has a code for a full disk: only the message tells. */
const FULL = [
  // Android: SQLite, then files.
  /database or disk is full|SQLITE_FULL/,
  /No space left on device|\bENOSPC\b|\bEDQUOT\b/,
  // iOS: AsyncStorage quotes the whole NSError, and expo-file-system only its description.
  /NSCocoaErrorDomain Code=640\b|NSPOSIXErrorDomain Code=28\b/,
  /is out of space|there isn.t enough space/,
];

// Each shape is too narrow for a user's words or a file's name to pass as one.
const CLASS = /^(Refusal|Bug|[A-Za-z]{0,30}Error)$/;
const EXPO_CODE = /^E(RR)?_[A-Z_]{1,60}$/;
const SYSTEM_CODES =
  /NS(Cocoa|POSIX)ErrorDomain Code=\d{1,4}\b|code \d{1,4} SQLITE|\bE(NOSPC|DQUOT|IO|ACCES|PERM|NOENT|ROFS|MFILE)(?= \()/g;
const FRAME = /^ +at (?:(?:async |new )?([\w$.<>]{1,60}) \()?.*:(\d{1,9}:\d{1,9})\)?$/;

/** An error and what led to it. AsyncStorage rejects with a list of errors, one for each key. */
function chainOf(thrown: unknown): unknown[] {
  const chain: unknown[] = [];
  const waiting = [thrown].flat();
  while (waiting.length > 0 && chain.length < MAX_CAUSES) {
    const error = waiting.shift();
    chain.push(error);
    if (error instanceof Error && error.cause !== undefined) waiting.push(...[error.cause].flat());
  }
  return chain;
}

/** Native modules throw plain errors. Any other class speaks of the data, not of the disk. */
function nativeMessage(error: unknown): string {
  return error instanceof Error && error.name === 'Error' ? error.message : '';
}

export function diagnose(error: unknown): 'bug' | 'full' | 'unknown' {
  if (BUGS.some((kind) => error instanceof kind)) return 'bug';
  const messages = chainOf(error).map(nativeMessage).join('\n');
  return FULL.some((sign) => sign.test(messages)) ? 'full' : 'unknown';
}

/** A rule that turns something down of its own accord is working as it should. */
export function isFailure(error: unknown): boolean {
  return !(error instanceof Refusal) || error.cause !== undefined;
}

/** Names and positions, without paths. A stack begins with the message, which can imitate frames. */
function framesOf({ stack = '', message }: Error): string[] {
  const heading = message && `: ${message}\n`;
  const start = stack.indexOf(heading);
  if (start < 0) return [];
  return stack
    .slice(start + heading.length)
    .split('\n')
    .flatMap((line) => {
      const [, name = 'anonymous', position] = FRAME.exec(line) ?? [];
      return position ? `  at ${name} ${position}` : [];
    })
    .slice(0, MAX_FRAMES);
}

function describeOne(error: unknown): string {
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;
  const code = 'code' in error && typeof error.code === 'string' ? error.code : '';
  const heading = [
    CLASS.test(error.name) ? error.name : 'Error',
    ...(EXPO_CODE.test(code) ? [code] : []),
    ...(nativeMessage(error).match(SYSTEM_CODES) ?? []).slice(0, MAX_CAUSES),
  ];
  return [heading.join(' '), ...framesOf(error)].join('\n');
}

/** Classes, codes and frames. Never a message, since those quote users' text and file names. */
export function describeSafely(error: unknown): string {
  return [...new Set(chainOf(error).map(describeOne))].join('\nCaused by ');
}
