// Writes the app's icons as plain paths, so that a phone loads and converts none of Lucide's modules.
import { writeFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { buildSync } from 'esbuild';
import type { LucideIconData } from 'lucide-react-native';
import { glyphPath } from '@/dev/glyphs/glyphPath';

const { outputFiles } = buildSync({
  entryPoints: ['dev/glyphs/lucide.ts'],
  bundle: true,
  write: false,
  globalName: 'icons',
  external: ['react-native-svg'],
});
// Only the shapes are wanted, and Node cannot load what would draw them.
const icons: Record<string, LucideIconData> = runInNewContext(`${outputFiles[0]!.text}; icons`, {
  require: () => ({}),
});
const lines = Object.entries(icons).map(
  ([name, icon]) => `export const ${name} = '${glyphPath(icon)}' as const;\n`,
);
writeFileSync(
  'components/icons/glyphs.ts',
  `// Lucide's icons (ISC licence). \`npm run assets\` writes this from dev/glyphs/lucide.ts.\n${lines.join('')}`,
);
