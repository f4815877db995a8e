import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/ui/Dock';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Segmented } from '@/components/ui/Segmented';
import { DEFAULT_PALETTE, PALETTE_IDS } from '@/constants/palettes';
import { SPACE } from '@/constants/sizes';
import { changeSettings, useRecords } from '@/stores/records';
import { PaletteOption } from './PaletteOption';

const SCHEMES = [
  { value: undefined, label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceScreen(): ReactNode {
  const settings = useRecords((records) => records.settings);
  return (
    <Screen
      eyebrow="Settings"
      title="Appearance"
      dock={
        <>
          <BackButton />
          <Segmented
            label="Light or dark"
            grow
            options={SCHEMES}
            value={settings.scheme}
            onChange={(scheme) => changeSettings({ scheme })}
          />
        </>
      }
    >
      <ScrollArea anchor="bottom">
        <View role="radiogroup" aria-label="Palette" style={styles.palettes}>
          {PALETTE_IDS.map((palette) => (
            <PaletteOption
              key={palette}
              palette={palette}
              chosen={palette === (settings.palette ?? DEFAULT_PALETTE)}
              onPress={() => changeSettings({ palette })}
            />
          ))}
        </View>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ palettes: { gap: SPACE.tight } });
