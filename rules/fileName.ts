// File systems allow 255 bytes, and a character can take four.
const MAX_STEM_CHARACTERS = 60;

// Controls, what a system reserves, marks that reverse text, and halves of an emoji.
const UNSAFE = /^[\u0000-\u001f\u007f/\\:*?"<>|\u202a-\u202e\u2066-\u2069\ud800-\udfff]$/;

/** The extension has its dot. The end of "Scan 8.1.2027" is none, since it has no letter. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const dot = name.search(/\.(?=\d*[a-z])[a-z\d]{1,10}$/i);
  return dot > 0
    ? { stem: name.slice(0, dot), extension: name.slice(dot) }
    : { stem: name, extension: '' };
}

function trimEnds(name: string): string {
  return name.replace(/^[\s.]+|[\s.]+$/g, '');
}

/** A name that is one harmless file on any system, and keeps its extension. */
export function safeFileName(name: string): string {
  const plain = [...name].map((character) => character.replace(UNSAFE, '_')).join('');
  const { stem, extension } = splitFileName(trimEnds(plain));
  const fits = new TextEncoder().encode(stem).length <= MAX_STEM_CHARACTERS * 4;
  return (
    ((fits ? stem : trimEnds([...stem].slice(0, MAX_STEM_CHARACTERS).join(''))) || 'file') +
    extension
  );
}
