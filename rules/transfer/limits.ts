import { groupThousands } from '@/rules/decimals';
import { Refusal } from '@/rules/refusal';

const MEGABYTE = 1024 * 1024;
const MAX_FILE_MB = 50;
const MAX_UNPACKED_MB = 100;
const MAX_ROWS = 250_000;
const MAX_ROWS_TEXT = `${groupThousands(MAX_ROWS, '.')} rows`;

function refuse(problem: string): never {
  throw new Refusal(`${problem}. Export a shorter period, and import the parts one by one.`);
}

export function checkFileSize(bytes: number): void {
  if (bytes > MAX_FILE_MB * MEGABYTE) refuse(`This file is larger than ${MAX_FILE_MB} MB`);
}

export function checkUnpackedSize(bytes: number): void {
  if (bytes > MAX_UNPACKED_MB * MEGABYTE) refuse(`This ZIP unpacks to over ${MAX_UNPACKED_MB} MB`);
}

export function checkRowCount(rows: number): void {
  if (rows > MAX_ROWS) refuse(`This file has more than ${MAX_ROWS_TEXT}`);
}
