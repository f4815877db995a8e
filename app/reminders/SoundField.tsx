import { type ReactNode, useState } from 'react';
import { Volume2 } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { PressField } from '@/components/ui/form/FieldRow';
import type { FieldProps } from '@/components/ui/form/useForm';
import { OptionRow } from '@/components/ui/OptionRow';
import { CancelOrDone } from '@/components/ui/sheets/CancelOrDone';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { SOUND_IDS, SOUND_NAMES, type SoundId } from '@/constants/sounds';
import { notifyError } from '@/stores/errors/report';
import { ports } from '@/stores/ports';

interface SoundSheetProps {
  title: string;
  current: SoundId;
  close(sound?: SoundId): void;
}

/** Stays open while the user listens to one sound after another. */
function SoundSheet({ title, current, close }: SoundSheetProps): ReactNode {
  const [chosen, setChosen] = useState(current);
  function listen(sound: SoundId): void {
    setChosen(sound);
    ports()
      .sounds.play(sound)
      .catch((error) => notifyError('playing a sound', error, 'The sound could not be played.'));
  }
  return (
    <Sheet title={title} dock={<CancelOrDone onCancel={close} onDone={() => close(chosen)} />}>
      {SOUND_IDS.map((sound) => (
        <OptionRow
          key={sound}
          label={SOUND_NAMES[sound]}
          picture={<Icon glyph={Volume2} tone="muted" />}
          chosen={sound === chosen}
          onPress={() => listen(sound)}
        />
      ))}
    </Sheet>
  );
}

export function SoundField({
  label,
  value,
  onChange,
}: FieldProps<SoundId> & { label: string }): ReactNode {
  async function choose(): Promise<void> {
    const sound = await openSheet<SoundId>((close) => (
      <SoundSheet title={label} current={value} close={close} />
    ));
    if (sound) onChange(sound);
  }
  return <PressField label={label} text={SOUND_NAMES[value]} onPress={choose} />;
}
