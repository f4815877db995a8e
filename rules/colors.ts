import { SWATCHES } from '@/constants/palettes';

/** A colour that tells a new habit or category from the others, for as long as one is free. */
export function unusedColor(others: readonly { color: string }[]): string {
  const colors = Object.values(SWATCHES).map(({ light }) => light);
  const unused = colors.find((color) => others.every((other) => other.color !== color));
  return unused ?? colors[others.length % colors.length]!;
}
