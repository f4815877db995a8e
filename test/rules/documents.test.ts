import fc from 'fast-check';
import * as v from 'valibot';
import { editDocument } from '@/rules/documents/changes';
import { documentDraftSchema } from '@/rules/documents/draft';
import { documentKind, nameWithExtension, typeLabel } from '@/rules/documents/kind';
import { formatBytes } from '@/rules/documents/size';
import { readPassages, TEXT_PREVIEW_BYTES } from '@/rules/documents/textPreview';
import { safeFileName } from '@/rules/fileName';
import { recordsWith } from '../support/builders';
import { aDocument } from '../support/notesAndDocuments';

const named = (name) => ({ name, expiresOn: null, noticeDays: 30 });

describe('file names', () => {
  test.each([
    ['Lease.pdf', 'Lease.pdf'],
    ['Tax 2026/27 🧾.pdf', 'Tax 2026_27 🧾.pdf'],
    ['..', 'file'],
    [' .hidden. ', 'hidden'],
    ['half \ud83e.txt', 'half _.txt'],
    [`${'🦷'.repeat(100)}.jpeg`, `${'🦷'.repeat(60)}.jpeg`],
  ])('%j becomes %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

  test('any name becomes one file that an address can hold', () => {
    const unit = fc.constantFrom(...'a./\\ :%🦷é\n\u0000', '\ud83e', '\udfff', '.pdf');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (name) => {
        const safe = safeFileName(name);
        expect(safe).toMatch(/^[^./\\\s][^/\\\n]*$/);
        expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
        expect(decodeURIComponent(encodeURIComponent(safe))).toBe(safe);
      }),
    );
  });
});

test.each([
  [1, '1 byte'],
  [1023, '1023 bytes'],
  [1536, '1,5 KB'],
  [1024 ** 2 - 1, '1 MB'],
  [14.2 * 1024 ** 2, '14 MB'],
  [3 * 1024 ** 3, '3 GB'],
])('%d bytes read %s', (bytes, text) => expect(formatBytes(bytes, ',')).toBe(text));

test.each([
  ['a.JPG', 'application/octet-stream', 'image', 'JPG'],
  ['Scan 8.1.2027', 'application/pdf', 'pages', 'PDF'],
  ['a.rtf', 'text/rtf', 'pages', 'RTF'],
  ['a.csv', 'text/csv', 'text', 'CSV'],
  ['a.xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'sheet', 'XLSX'],
  ['a.7z', '', 'archive', '7Z'],
  ['README', '', 'other', 'File'],
])('%s (%s) is of the kind %s, labelled %s', (name, mimeType, kind, label) => {
  expect([documentKind({ name, mimeType }), typeLabel({ name, mimeType })]).toEqual([kind, label]);
});

test('a name gets an extension only when it has none', () => {
  expect(nameWithExtension({ name: 'Lease', mimeType: 'application/pdf' })).toBe('Lease.pdf');
  expect(nameWithExtension({ name: 'a.jpeg', mimeType: 'image/jpeg' })).toBe('a.jpeg');
});

describe('renaming', () => {
  test.each([
    [' Flat ', '.pdf', 'Flat.pdf'],
    ['Flat.PDF ', '.pdf', 'Flat.pdf'],
    ['Flat v1.2', '.pdf', 'Flat v1.2.pdf'],
    ['Flat', '', 'Flat'],
  ])('%j with %j gives %j', (stem, extension, name) => {
    const records = recordsWith({ documents: [aDocument({ id: 'a', name: `Old${extension}` })] });
    const details = v.parse(documentDraftSchema(extension), named(stem));
    expect(editDocument(records, 'a', details).documents.get('a').name).toBe(name);
  });

  test.each(['  ', '.pdf', 'x'.repeat(121)])('%j is refused', (stem) => {
    expect(v.safeParse(documentDraftSchema('.pdf'), named(stem)).success).toBe(false);
  });
});

describe('a text preview', () => {
  test('keeps every line, in short passages', () => {
    const lines = Array.from({ length: 900 }, (_, i) => (i % 7 ? `Line ${i} €` : ''));
    const passages = readPassages(Buffer.from(`\ufeff${lines.join('\r\n')}`));
    expect(passages.join('\n')).toBe(lines.join('\n'));
    expect(Math.max(...passages.map(({ length }) => length))).toBeLessThanOrEqual(2000);
  });

  test('divides no character', () => {
    const file = Buffer.from(`a${'🦷'.repeat(TEXT_PREVIEW_BYTES / 4)}`);
    const passages = readPassages(file.subarray(0, TEXT_PREVIEW_BYTES));
    expect(new Set(passages.flatMap((passage) => [...passage]))).toEqual(new Set('a🦷'));
  });

  test('reads other character sets', () => {
    expect(readPassages(Buffer.from('Café £5', 'latin1'))).toEqual(['Café £5']);
    expect(readPassages(Buffer.from('\ufeffCafé £5', 'utf16le'))).toEqual(['Café £5']);
  });

  test('is not offered for what is not text', () => {
    expect(readPassages(Buffer.from([0x89, 0, 0, 0x0d]))).toBeNull();
  });
});
