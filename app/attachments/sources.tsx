import type { ReactNode } from 'react';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Camera, Hourglass, Images } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Banner } from '@/components/ui/Banner';
import type { Option } from '@/components/ui/OptionRow';
import { confirm } from '@/components/ui/sheets/confirm';
import type { PickedFile } from '@/ports/fileExchange';
import type { FileSource } from '@/ports/pickers';
import { pickFiles } from '@/stores/files/newFiles';
import { ports } from '@/stores/ports';

export function photoSources(): Option<FileSource>[] {
  const sources: Option<FileSource>[] = [
    { value: 'camera', label: 'Take a photo', picture: <Icon glyph={Camera} /> },
    { value: 'photos', label: 'Choose photos', picture: <Icon glyph={Images} /> },
  ];
  return sources.filter(({ value }) => value !== 'camera' || ports().pickers.hasCamera);
}

/** `pickFiles`, with a word on what to do when the camera is refused. */
export async function pickOrExplain(source: FileSource | 'oneFile'): Promise<PickedFile[]> {
  const picked = await pickFiles(source);
  if (picked !== 'cameraRefused') return picked;
  const opensSettings = await confirm({
    title: 'The camera is off for Daykeep',
    text: 'Allow it in the phone’s settings to take photos here. They stay inside Daykeep. Choosing photos that you already have works without it.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (opensSettings) await ports().system.openSettings();
  return [];
}

/** A file from a cloud drive can take a while. */
export function CopyingBanner(): ReactNode {
  const text = 'Copying to Daykeep…';
  useAnnouncement(text);
  return <Banner icon={Hourglass} tone="muted" text={text} />;
}
