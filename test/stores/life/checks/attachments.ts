import { ownerRows } from '../subjects/attachments';

export const checks = {
  'every link has both its ends, and every document its file'({ after }) {
    const { records } = after;
    const loose = records.attachments.filter(
      ({ ownerKind, ownerId, targetKind, targetId }) =>
        !records[ownerKind].get(ownerId) || !records[targetKind].get(targetId),
    );
    expect(loose).toEqual([]);
    expect(after.of('Lost')).toBeUndefined();
  },

  'every row of a record keeps its attachments'({ before, after, changesLinks, undoes, restores }) {
    if (changesLinks || undoes || restores || before.records.documents.size === 0) return;
    const earlier = ownerRows(before.records);
    for (const { kind, name, targets } of ownerRows(after.records)) {
      const was = earlier.find((row) => row.kind === kind && row.name === name);
      if (was) expect(new Set(targets)).toEqual(new Set(was.targets));
    }
  },
};
