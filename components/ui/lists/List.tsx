import { type ReactNode, useState } from 'react';
import type { ListProps } from './listParts';
import { PlainList } from './PlainList';
import { RecyclingList } from './RecyclingList';

/** Holds a busy month's expenses. */
const SHORT_LIST = 200;

/** For any list that grows with the records. */
export function List<Item>({ usuallyShort, ...list }: ListProps<Item>): ReactNode {
  const fits = !!usuallyShort && list.firstRows !== 0 && list.data.length <= SHORT_LIST;
  // Changing its kind loses its place, so it never changes back.
  const [isShort, setShort] = useState(fits);
  if (isShort && !fits) setShort(false);
  return isShort ? <PlainList {...list} /> : <RecyclingList {...list} />;
}
