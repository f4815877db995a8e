import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { useFormat } from '@/components/common/format';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { FileX } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { RADIUS, SPACE } from '@/constants/sizes';
import { documentKind, typeLabel } from '@/rules/documents/kind';
import type { StoredDocument } from '@/rules/documents/schema';
import { loadThumbnail } from '@/stores/documents';
import { describeDocument, describeExpiry } from './describeDocument';
import { KIND_ICONS } from './kindIcons';
import { PageTop } from './PageTop';
import { usePreview } from './usePreview';

export function DocumentTile({ stored }: { stored: StoredDocument }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const format = useFormat();
  const { preview, showIcon } = usePreview(stored, loadThumbnail);
  const unavailable = preview?.shows === 'unavailable';
  const detail = unavailable ? 'File unavailable' : describeDocument(stored, format);
  const expiry = stored.expiry && describeExpiry(stored.expiry, format);
  return (
    <Tappable
      label={[stored.name, detail, expiry?.text].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DocumentView', { id: stored.id })}
      style={styles.tile}
    >
      <View aria-hidden style={styles.picture}>
        {preview?.shows === 'image' && <PageTop uri={preview.uri} onError={showIcon} />}
        {preview?.shows === 'icon' && (
          <>
            <Icon glyph={KIND_ICONS[documentKind(stored)]} tone="ink" size={40} />
            <Badge text={typeLabel(stored)} tone="text" />
          </>
        )}
        {unavailable && <Icon glyph={FileX} tone="bad" size={40} />}
      </View>
      <View style={styles.texts}>
        <Text size="label" numberOfLines={2}>
          {stored.name}
        </Text>
        <Text size="small" tone={unavailable ? 'bad' : 'muted'}>
          {detail}
        </Text>
        {expiry && (
          <Text size="small" tone={expiry.tone}>
            {expiry.text}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: { flexGrow: 1, borderRadius: RADIUS, backgroundColor: theme.surface, overflow: 'hidden' },
  picture: {
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    backgroundColor: theme.surface,
  },
  texts: { gap: SPACE.hair, paddingHorizontal: SPACE.page, paddingVertical: SPACE.small },
}));
