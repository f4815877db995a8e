import { deleteDocument, documentPath, renameDocument } from '@/stores/documents';
import { deleteLabSummary, saveLabSummary } from '@/stores/health';
import { addFile, someBytes } from '../../../support/backups';
import { adding, between, changing, deleting } from '../actions';
import { nameOf } from '../view';

export const lives = 3;

export function look({ records: { documents, labSummaries }, phone }) {
  return [
    ...documents.all().map((stored) => ({
      kind: 'document',
      name: nameOf(stored.name),
      id: stored.id,
      fields: { title: stored.name, bytes: phone.files.contents.get(documentPath(stored))?.join() },
    })),
    ...labSummaries.all().map(({ id, ...draft }) => ({
      kind: 'lab',
      name: draft.title,
      id,
      draft,
      fields: { summary: draft.summary, document: draft.documentId },
    })),
  ];
}

export const actions = {
  addDocument: adding('document', 'Scan', {
    weight: 4,
    plan: (name) => ({
      says: `add the document ${name}`,
      run: async (_, { phone }) => Boolean(await addFile(phone, `${name} 1.pdf`, someBytes(8))),
    }),
  }),

  addLab: adding('lab', 'Lab', {
    weight: 3,
    plan: (title, _, { view: { now } }) => ({
      says: `add the lab summary ${title}`,
      run: () => saveLabSummary({ title, date: now.today, summary: '', documentId: null }),
    }),
  }),

  attach: changing('lab', {
    weight: 5,
    plan({ id, name, draft }, _, life) {
      const [scan] = life.all('document');
      return (
        scan && {
          says: `attach ${scan.name} to ${name}`,
          about: [name, scan.name],
          run: () => saveLabSummary({ ...draft, documentId: scan.id }, id),
        }
      );
    },
  }),

  writeSummary: changing('lab', {
    weight: 8,
    choices: { level: between(1, 99) },
    plan: ({ id, name, draft }, { level }) => ({
      says: `write "Iron ${level}" in ${name}`,
      run: () => saveLabSummary({ ...draft, summary: `Iron ${level}` }, id),
    }),
  }),

  renameDocument: changing('document', {
    choices: { page: between(2, 9) },
    plan: ({ id, name }, { page }) => ({
      says: `rename ${name}`,
      run: () => renameDocument(id, `${name} ${page}.pdf`),
    }),
  }),

  deleteDocument: changing('document', {
    weight: 4,
    plan: ({ id, name }, _, life) => ({
      says: `delete ${name}`,
      about: [
        name,
        ...life.all('lab').flatMap((lab) => (lab.draft.documentId === id ? lab.name : [])),
      ],
      run: () => deleteDocument(id),
    }),
  }),

  deleteLab: deleting('lab', ({ id }) => deleteLabSummary(id)),
};
