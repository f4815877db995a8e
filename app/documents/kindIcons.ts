import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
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
  other: File,
};
