import { useEffect, useState } from 'react';
import type { StoredDocument } from '@/rules/documents/schema';
import type { Preview } from '@/stores/documents';
import { logError } from '@/stores/errors/report';

const ICON: Preview = { shows: 'icon' };

/** The preview is undefined while it loads. `showIcon` is for an image that cannot be drawn. */
export function usePreview(
  stored: StoredDocument,
  load: (stored: StoredDocument) => Promise<Preview>,
): { preview?: Preview; showIcon(): void } {
  // The id tells a recycled tile that what it holds belongs to another document.
  const [loaded, setLoaded] = useState<{ id: string; preview: Preview }>();
  useEffect(() => {
    let wanted = true;
    void load(stored)
      .catch((error) => logError('showing a document', error))
      .then((preview = ICON) => wanted && setLoaded({ id: stored.id, preview }));
    return () => {
      wanted = false;
    };
  }, [stored, load]);
  return {
    preview: loaded?.id === stored.id ? loaded.preview : undefined,
    showIcon: () => setLoaded({ id: stored.id, preview: ICON }),
  };
}
