import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { Hint } from '@/components/ui/Hint';
import { List } from '@/components/ui/lists/List';
import { RADIUS, SPACE } from '@/constants/sizes';
import { TEXT_PREVIEW_BYTES } from '@/rules/documents/textPreview';

interface TextPreviewProps {
  passages: string[];
  sizeBytes: number;
}

export function TextPreview({ passages, sizeBytes }: TextPreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {passages.length === 0 && <Hint>This file is empty.</Hint>}
      {sizeBytes > TEXT_PREVIEW_BYTES && <Hint>This is the start. Tap Open to read it all.</Hint>}
      <View style={styles.page}>
        <List
          firstRows={0}
          data={passages}
          tabIndex={0}
          ItemSeparatorComponent={null}
          contentContainerStyle={styles.text}
          renderItem={({ item }) => (
            <Text size="label" selectable>
              {item}
            </Text>
          )}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  page: {
    flex: 1,
    marginBottom: SPACE.small,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  text: { padding: SPACE.medium },
}));
