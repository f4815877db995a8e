import { useEffect, useState } from 'react';
import { type AnyFile, pathOf, type Preview } from '@/stores/documents';
import { logError } from '@/stores/errors/report';

const ICON: Preview = { shows: 'icon' };

/** The preview is undefined while it loads. `showIcon` is for an image that cannot be drawn. */
export function usePreview(
  file: AnyFile,
  load: (file: AnyFile) => Promise<Preview>,
): { preview?: Preview; showIcon(): void } {
  // The path tells a recycled tile that what it holds belongs to another document.
  const [loaded, setLoaded] = useState<{ path: string; preview: Preview }>();
  const path = pathOf(file);
  useEffect(() => {
    let wanted = true;
    void load(file)
      .catch((error) => logError('showing a document', error))
      .then((preview = ICON) => wanted && setLoaded({ path, preview }));
    return () => {
      wanted = false;
    };
  }, [file, path, load]);
  return {
    preview: loaded?.path === path ? loaded.preview : undefined,
    showIcon: () => setLoaded({ path, preview: ICON }),
  };
}
