/** Some characters of a text, from `start` up to but not including `end`. */
export interface TextRange {
  start: number;
  end: number;
}

/** Cuts a text at ranges that are in order and apart. The odd pieces are the ranges. */
export function cutAt(text: string, ranges: readonly TextRange[]): string[] {
  const cuts = [0, ...ranges.flatMap(({ start, end }) => [start, end])];
  return cuts.map((from, index) => text.slice(from, cuts[index + 1]));
}
