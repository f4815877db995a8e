// File systems allow 255 bytes, and a character can take four.
const MAX_STEM_CHARACTERS = 60;

/** A name that is one harmless file on any system, and keeps its extension. */
export function safeFileName(name: string): string {
  const plain = name.replace(/[\u0000-\u001f/\\:*?"<>|]/g, '_').replace(/^[\s.]+|[\s.]+$/g, '');
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,10})?$/s.exec(plain) ?? [];
  const fits = new TextEncoder().encode(stem).length <= MAX_STEM_CHARACTERS * 4;
  return ((fits ? stem : [...stem].slice(0, MAX_STEM_CHARACTERS).join('')) || 'file') + extension;
}
