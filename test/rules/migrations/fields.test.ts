import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { COLLECTIONS } from '@/rules/records/collections';
import { deviceStateSchema, settingsSchema } from '@/rules/settings/schema';

function fieldsOf(schema, path) {
  const inner = schema.wrapped ?? schema.item;
  if (inner) return fieldsOf(inner, path);
  if (schema.type === 'picklist') return [`${path}: ${schema.options.join(' ')}`];
  if (schema.options) return schema.options.flatMap((option) => fieldsOf(option, path));
  if (!schema.entries) return [path];
  return Object.entries(schema.entries).flatMap(([name, entry]) =>
    fieldsOf(entry, `${path}.${name}`),
  );
}

// An older app drops a field that it does not know, and so would misread the record.
test('the fields are those of this format version; a released list is never edited', () => {
  const fields = [
    ...fieldsOf(settingsSchema, 'settings'),
    ...fieldsOf(deviceStateSchema, 'device'),
    ...Object.entries(COLLECTIONS).flatMap(([name, { schema }]) => fieldsOf(schema, name)),
  ];
  const listed = readFileSync(join(__dirname, `../../fixtures/fields-v${SCHEMA_VERSION}.txt`));
  expect([...new Set(fields)].sort()).toEqual(String(listed).trim().split('\n').sort());
});
