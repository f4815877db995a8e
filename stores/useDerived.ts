import { useState } from 'react';
import { changedCollections, type Records } from '@/rules/records/records';
import { shareUnchanged } from '@/rules/sameData';
import { useRecords } from './records';

type Derive<Data> = (records: Records) => Data;

function createMemory<Data>(): (records: Records, derive: Derive<Data>) => Data {
  let last: { records: Records; derive: Derive<Data>; data: Data } | undefined;
  return (records, derive) => {
    if (
      last?.derive !== derive ||
      last.records.settings !== records.settings ||
      changedCollections(last.records, records).length > 0
    )
      last = { records, derive, data: shareUnchanged(last?.data, derive(records)) };
    return last.data;
  };
}

/**
 * What a screen works out from the records. A change redraws the screen only if it changes that, and
 * the parts that it leaves keep their identity. `derive` comes from `useCallback`, and must not read
 * the phone's own state.
 */
export function useDerived<Data>(derive: Derive<Data>): Data {
  const [latest] = useState(createMemory<Data>);
  return useRecords((records) => latest(records, derive));
}
