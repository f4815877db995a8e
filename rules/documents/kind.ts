import { splitFileName } from '@/rules/fileName';
import type { StoredDocument } from './schema';

export type DocumentKind =
  'image' | 'text' | 'pages' | 'sheet' | 'audio' | 'video' | 'archive' | 'other';

type Typed = Pick<StoredDocument, 'name' | 'mimeType'>;

const KINDS: [DocumentKind, mimeType: RegExp, extension: RegExp][] = [
  ['image', /^image\//i, /\.(png|jpe?g|gif|webp|hei[cf]|bmp)$/i],
  [
    'pages',
    /[/.](pdf|rtf|msword|wordprocessingml|opendocument\.text)/i,
    /\.(pdf|rtf|docx?|odt|pages)$/i,
  ],
  ['text', /^text\/|^application\/(json|xml)/i, /\.(txt|md|csv|tsv|json|xml|log)$/i],
  ['sheet', /spreadsheet|ms-excel/i, /\.(xlsx?|ods|numbers)$/i],
  ['audio', /^audio\//i, /\.(mp3|m4a|wav)$/i],
  ['video', /^video\//i, /\.(mp4|mov)$/i],
  ['archive', /\/(g?zip|x-tar)|compressed/i, /\.(zip|gz|tar|7z|rar)$/i],
];

/** Goes by the name where the picker knew no type. */
export function documentKind({ name, mimeType }: Typed): DocumentKind {
  const found =
    KINDS.find(([, type]) => type.test(mimeType)) ??
    KINDS.find(([, , ending]) => ending.test(name));
  return found?.[0] ?? 'other';
}

const USUAL_EXTENSIONS = new Map([
  ['application/pdf', '.pdf'],
  ['image/gif', '.gif'],
  ['image/heic', '.heic'],
  ['image/heif', '.heif'],
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
  ['image/webp', '.webp'],
  ['text/plain', '.txt'],
]);

/** A photo's name has no extension, which other apps need to tell the type. */
export function nameWithExtension({ name, mimeType }: Typed): string {
  return splitFileName(name).extension ? name : name + (USUAL_EXTENSIONS.get(mimeType) ?? '');
}

/** "PDF", or "File" when nothing tells. */
export function typeLabel(stored: Typed): string {
  return splitFileName(nameWithExtension(stored)).extension.slice(1).toUpperCase() || 'File';
}
