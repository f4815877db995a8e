import { readFileSync } from 'node:fs';

export async function openTransfer(app) {
  await app.more('Settings');
  await app.tap(/^Import and export/);
}

export async function pickFile(app, page, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await app.tap('Import a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

export async function exportFile(app, page, title) {
  const download = page.waitForEvent('download');
  await app.tap(new RegExp(`^${title},`));
  return readFileSync(await (await download).path(), 'utf8');
}

export async function leaveTransferFor(app, tab) {
  await app.tap('Back');
  await app.tap('Back');
  await app.tab(tab);
}
