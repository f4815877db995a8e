import { useState } from 'react';
import { shareUnchanged } from '@/rules/sameData';

function createMemory(): <Data>(data: Data) => Data {
  let last: unknown;
  return (data) => (last = shareUnchanged(last, data));
}

/** Keeps the identity of whatever is unchanged in freshly derived data, so that `memo` can skip it. */
export function useSteady<Data>(data: Data): Data {
  return useState(createMemory)[0](data);
}
