// Writes the licences that About shows. Run `npm run check:bundles` first: this reads its output.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { dependencies } from '@/package.json';
import { linkedPackages } from './linkedPackages';

const OUTPUT = 'assets/licences.json';

interface Package {
  name: string;
  licence: string;
  source: string;
  text: string;
}

/** Skia's native binaries come without its licence, which its browser build carries. */
const SKIA: Package = {
  name: 'skia',
  licence: 'BSD-3-Clause',
  source: 'skia.googlesource.com/skia',
  text: readFileSync('node_modules/canvaskit-wasm/LICENSE', 'utf8'),
};

/** No Metro package has the file. Its sources name Meta's MIT licence, which React Native ships. */
const SAME_TERMS_AS: Record<string, string> = {
  'github.com/react/metro': 'github.com/react/react-native',
};

function bundledFolders(): string[] {
  const maps = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.map'),
  );
  assert(maps.length > 0, 'There are no source maps in dist/. Run `npm run check:bundles` first.');
  return maps
    .flatMap((map): string[] => JSON.parse(readFileSync(`dist/${map}`, 'utf8')).sources)
    .flatMap((file) => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? []);
}

function readPackage(folder: string): Package {
  const { name, license, repository } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
  assert(typeof license === 'string', `${name} does not name its licence.`);
  const address: string = repository?.url ?? repository ?? `npmjs.com/package/${name}`;
  return {
    name,
    licence: license,
    source: address
      .replace(/^.*(\/\/|git@)|\.git$|\/tree\/.*/g, '')
      .replace(/^(github(\.com)?:|(?=[\w-]+\/))/, 'github.com/'),
    text: readdirSync(folder)
      .filter((file) => /^(licen[cs]e|notice)/i.test(file))
      .map((file) => readFileSync(`${folder}/${file}`, 'utf8'))
      .join('\n\n'),
  };
}

/** Some packages of a monorepo are published without the licence file that covers them all. */
function termsOf({ name, licence, source, text }: Package, all: Package[]): string {
  const home = SAME_TERMS_AS[source] ?? source;
  const terms =
    text || all.find((one) => one.text && one.source === home && one.licence === licence)?.text;
  assert(terms, `${name} ships no licence text.`);
  return terms;
}

/** Undoes the hard wrapping, rules and boxes of a text file, which a phone is too narrow for. */
function paragraphsOf(text: string): string[] {
  return text
    .replace(/^\/\//gm, '')
    .replace(/^\* (.*)\*$/gm, '$1')
    .replace(/^ *[-=*]{3,} *$|^#+ /gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

async function main(): Promise<void> {
  const named = [
    ...Object.keys(dependencies),
    // The app holds its icons, but none of its code.
    'lucide-react-native',
    ...linkedPackages('android'),
    ...linkedPackages('ios'),
  ];
  const folders = new Set([...bundledFolders(), ...named.map((name) => `node_modules/${name}`)]);
  const byName = new Map([...folders].map(readPackage).map((found) => [found.name, found]));
  const shipped = [...byName.values(), SKIA].sort((a, b) => a.name.localeCompare(b.name, 'en'));

  // Most licences differ only in their copyright line, so each paragraph is stored once.
  const texts = shipped.map((one) => paragraphsOf(termsOf(one, shipped)));
  const paragraphs = [...new Set(texts.flat())];
  const packages = shipped.map(({ name, licence, source }, index) => ({
    name,
    licence,
    source,
    paragraphs: texts[index]!.map((paragraph) => paragraphs.indexOf(paragraph)),
  }));

  const json = JSON.stringify({ packages, paragraphs });
  writeFileSync(OUTPUT, await format(json, { ...(await resolveConfig(OUTPUT)), filepath: OUTPUT }));
  console.log(`${OUTPUT}: ${packages.length} packages in ${Math.round(json.length / 1000)} kB`);
}

void main();
