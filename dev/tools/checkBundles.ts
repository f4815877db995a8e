import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 6_000_000;

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8')) as Value;
}

execSync('npx expo export --platform ios --platform android --source-maps', { stdio: 'inherit' });

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  'dist/metadata.json',
);
assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);

for (const [system, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`dist/${bundle}.map`);
  const { size } = statSync(`dist/${bundle}`);
  console.log(
    `${system}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );
  assert(
    sources.includes('/app/App.tsx'),
    'The source map does not name files as this check expects.',
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench)\//.test(source)),
    [],
    `Development files are in the ${system} bundle.`,
  );
  assert(size < MAX_BYTECODE_BYTES, `The ${system} bundle is over 6 MB.`);
}
