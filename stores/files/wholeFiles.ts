import type { FilePath } from '@/ports/files';
import { safeFileName } from '@/rules/fileName';
import { ports } from '@/stores/ports';

export async function readFileStart(path: FilePath, length: number): Promise<Uint8Array> {
  const reader = await ports().files.openReader(path);
  try {
    return await reader.read(length);
  } finally {
    await reader.close();
  }
}

export async function readWholeFile(path: FilePath): Promise<Uint8Array> {
  return readFileStart(path, (await ports().files.size(path)) ?? 0);
}

export async function writeWholeFile(path: FilePath, bytes: Uint8Array): Promise<void> {
  const writer = await ports().files.openWriter(path);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
}

/** An unused place from which a file can be shared under `name`. The next launch sweeps it. */
export function outgoingPath(name: string): FilePath {
  return `cache/outgoing/${ports().system.newId()}/${safeFileName(name)}`;
}
