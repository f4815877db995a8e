import {
  FileArchive,
  FileImage,
  FileMusic,
  FilePlay,
  FileSpreadsheet,
  FileText,
  FileType,
  PlainFile,
} from '@/components/icons/glyphs';
import type { Glyph } from '@/components/icons/Icon';
import type { DocumentKind } from '@/rules/documents/kind';

export const KIND_ICONS: Record<DocumentKind, Glyph> = {
  image: FileImage,
  text: FileType,
  pages: FileText,
  sheet: FileSpreadsheet,
  audio: FileMusic,
  video: FilePlay,
  archive: FileArchive,
  other: PlainFile,
};
