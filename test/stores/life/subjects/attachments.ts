import { targetsOf } from '@/rules/attachments/links';
import { commitAttaching } from '@/stores/attachments';
import { deleteDocument, documentPath, editDocument } from '@/stores/documents';
import { discardFiles, pickFiles } from '@/stores/files/newFiles';
import { addFile, offerFile } from '../../../support/backups';
import { adding, between, changing, oneOf } from '../actions';
import { nameOf } from '../view';
import { actions as labs } from './labs';
import { actions as money } from './money';
import { actions as planner } from './planner';

const OWNER_KINDS = {
  item: 'plannerItems',
  expense: 'expenses',
  bill: 'bills',
  medicine: 'reminders',
  lab: 'labSummaries',
};

/** Each row that can have attachments, with the name of its thing. */
export function ownerRows(records) {
  return Object.values(OWNER_KINDS).flatMap((kind) =>
    records[kind].all().map(({ id, title, name, note }) => ({
      kind,
      id,
      name: nameOf(title ?? name ?? note),
      targets: targetsOf(records, { kind, id }),
    })),
  );
}

/** A document is known by what its file says, since its title may be its owner's. */
export function look({ records, phone }) {
  const read = (id) =>
    Buffer.from(
      phone.files.contents.get(documentPath(records.documents.get(id))) ?? 'Lost',
    ).toString();
  return [
    ...records.documents.all().map((stored) => ({
      kind: 'document',
      name: read(stored.id),
      id: stored.id,
      fields: { title: stored.name },
    })),
    ...ownerRows(records)
      .filter(({ targets }) => targets.length > 0)
      .map(({ name, targets }) => ({
        kind: 'attachments',
        name: `${name} has`,
        fields: Object.fromEntries(targets.map(({ id }) => [read(id), true])),
      })),
  ];
}

/** An action that saves a form whose Attach row has changed. */
function onOwner(weight, plan) {
  return {
    weight,
    choices: { which: between(0, 9), scan: oneOf(0, -1) },
    plan(life, { which, scan }) {
      const things = Object.keys(OWNER_KINDS).flatMap((kind) => life.all(kind));
      const thing = things[which % things.length];
      const owner = ownerRows(life.view.records).find(
        ({ kind, name }) => name === thing?.name && kind === OWNER_KINDS[thing.kind],
      );
      const save = (targets, files = []) =>
        commitAttaching(owner, { targets, files }, (records) => records);
      const step = owner && plan(owner, save, life.all('document').at(scan), life);
      return step && { ...step, about: [owner.name, step.scan], changesLinks: true };
    },
  };
}

export const actions = {
  addDocument: adding('document', 'Scan', {
    weight: 2,
    plan: (name) => ({
      says: `add the document ${name}`,
      run: async (_, { phone }) => Boolean(await addFile(phone, `${name} 1.pdf`, name)),
    }),
  }),

  attachFile: onOwner(5, ({ name, targets }, save, _, life) => {
    const scan = life.newName('Scan');
    return {
      says: `attach the new file ${scan} to ${name}`,
      scan,
      async run() {
        offerFile(life.phone, scan, 'scan.pdf', 'application/pdf');
        const files = await pickFiles('files');
        return save(targets, files).finally(() => discardFiles(files));
      },
      promises: {
        'a new file is attached': ({ after }) =>
          expect(after.facts.has(`${name} has ${scan}`)).toBe(true),
      },
    };
  }),

  linkOrUnlink: onOwner(6, ({ name, targets }, save, scan) => {
    const others = targets.filter(({ id }) => id !== scan?.id);
    const links = others.length === targets.length;
    return (
      scan && {
        says: `${links ? 'link' : 'unlink'} ${scan.name} and ${name}`,
        scan: scan.name,
        run: () => save(links ? [...others, { kind: 'documents', id: scan.id }] : others),
      }
    );
  }),

  renameDocument: changing('document', {
    choices: { page: between(2, 9) },
    plan: ({ id, name }, { page }) => ({
      says: `rename ${name}`,
      run: () => editDocument(id, { name: `${name} ${page}` }),
    }),
  }),

  deleteDocument: changing('document', {
    weight: 4,
    plan: ({ id, name }, _, { view }) => ({
      says: `delete ${name}`,
      about: [
        name,
        ...ownerRows(view.records)
          .filter(({ targets }) => targets.some((target) => target.id === id))
          .map((owner) => owner.name),
      ],
      changesLinks: true,
      run: () => deleteDocument(id),
    }),
  }),

  // Owners come, change and go in these lives too.
  addItem: planner.add,
  moveItem: planner.move,
  deleteItem: planner.delete,
  addExpense: money.addExpense,
  deleteExpense: money.deleteExpense,
  ...labs,
};
