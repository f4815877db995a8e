import { deleteLabSummary, saveLabSummary } from '@/stores/health';
import { adding, between, changing, deleting } from '../actions';

export const lives = 3;

export function look({ records }) {
  return records.labSummaries.all().map(({ id, ...draft }) => ({
    kind: 'lab',
    name: draft.title,
    id,
    draft,
    fields: { summary: draft.summary, results: JSON.stringify(draft.results ?? []) },
  }));
}

export const actions = {
  addLab: adding('lab', 'Lab', {
    weight: 3,
    plan: (title, _, { view: { now } }) => ({
      says: `add the lab summary ${title}`,
      run: () => saveLabSummary({ title, date: now.today, summary: '', documentId: null }),
    }),
  }),

  writeSummary: changing('lab', {
    weight: 8,
    choices: { level: between(1, 99) },
    plan: ({ id, name, draft }, { level }) => ({
      says: `write "Iron ${level}" in ${name}`,
      run: () => saveLabSummary({ ...draft, summary: `Iron ${level}` }, id),
    }),
  }),

  addResult: changing('lab', {
    weight: 4,
    choices: { value: between(1, 99) },
    plan: ({ id, name, draft }, { value }) => ({
      says: `add the result Ferritin ${value} to ${name}`,
      run: () =>
        saveLabSummary(
          {
            ...draft,
            results: [...(draft.results ?? []), { name: 'Ferritin', value, unit: 'µg/L' }],
          },
          id,
        ),
    }),
  }),

  deleteLab: deleting('lab', ({ id }) => deleteLabSummary(id)),
};
