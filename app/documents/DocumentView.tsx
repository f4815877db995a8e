import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteProps } from '@/app/navigation/routes';
import { useLeaveWhenGone } from '@/app/navigation/useLeaveWhenGone';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { useBusy } from '@/components/common/useBusy';
import { CalendarX, ExternalLink, FileX, Pencil, Share, Trash } from '@/components/icons/glyphs';
import { BackButton } from '@/components/ui/Dock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/constants/sizes';
import { documentKind, typeLabel } from '@/rules/documents/kind';
import type { StoredDocument } from '@/rules/documents/schema';
import { joinDetails } from '@/rules/words';
import { deleteDocument, handOverDocument, loadPreview } from '@/stores/documents';
import { useRecords } from '@/stores/records';
import { describeDocument, describeExpiry } from './describeDocument';
import { ImagePreview } from './ImagePreview';
import { KIND_ICONS } from './kindIcons';
import { mayDeleteFrom, OwnersRow, useOwners } from './owners';
import { TextPreview } from './TextPreview';
import { usePreview } from './usePreview';

function DocumentPage({ stored }: { stored: StoredDocument }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { largeText } = useTheme();
  const { preview, showIcon } = usePreview(stored, loadPreview);
  const [busy, whileBusy] = useBusy();
  const { id, name } = stored;
  const unavailable = preview?.shows === 'unavailable';
  const owners = useOwners(id);
  const expiry = stored.expiry && describeExpiry(stored.expiry, format);
  const sideBySide = { grow: true, iconOnly: largeText, disabled: busy };

  async function remove(): Promise<void> {
    if (await mayDeleteFrom(owners)) await deleteDocument(id);
  }

  function handOver(way: 'share' | 'open'): Promise<void> {
    return whileBusy(() => handOverDocument(stored, way));
  }

  return (
    <Screen
      eyebrow={joinDetails(describeDocument(stored, format), expiry?.text)}
      title={name}
      footer={
        <View style={styles.footer}>
          <OwnersRow owners={owners} />
          {!unavailable && (
            <View style={styles.changes}>
              <Button
                label="Rename"
                icon={Pencil}
                small
                {...sideBySide}
                onPress={() => navigation.navigate('DocumentForm', { id, renames: true })}
              />
              <Button
                label="Expiry"
                icon={CalendarX}
                small
                {...sideBySide}
                onPress={() => navigation.navigate('DocumentForm', { id })}
              />
              <Button
                label="Delete"
                variant="danger"
                icon={Trash}
                small
                {...sideBySide}
                onPress={remove}
              />
            </View>
          )}
        </View>
      }
      dock={
        <>
          <BackButton />
          {unavailable ? (
            <Button label="Remove" variant="danger" icon={Trash} grow onPress={remove} />
          ) : (
            <>
              <Button
                label="Share"
                icon={Share}
                {...sideBySide}
                onPress={() => handOver('share')}
              />
              <Button
                label="Open"
                variant="solid"
                icon={ExternalLink}
                {...sideBySide}
                onPress={() => handOver('open')}
              />
            </>
          )}
        </>
      }
    >
      {preview?.shows === 'image' && (
        <ImagePreview uri={preview.uri} label={name} onError={showIcon} />
      )}
      {preview?.shows === 'text' && (
        <TextPreview passages={preview.passages} sizeBytes={stored.sizeBytes} />
      )}
      {preview?.shows === 'icon' && (
        <EmptyState
          icon={KIND_ICONS[documentKind(stored)]}
          title={typeLabel(stored)}
          text="Tap Open to see this file in another app."
        />
      )}
      {unavailable && (
        <EmptyState
          icon={FileX}
          title="File unavailable"
          text="This file is no longer on the phone. Remove it here, then add it again if you have the original."
        />
      )}
    </Screen>
  );
}

export function DocumentView({ route }: RouteProps<'DocumentView'>): ReactNode {
  const stored = useRecords((records) => records.documents.get(route.params.id));
  useLeaveWhenGone(stored);
  return stored && <DocumentPage stored={stored} />;
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.tight, paddingBottom: SPACE.tight },
  changes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.small },
});
