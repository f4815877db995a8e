import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Arrive } from '@/components/common/Arrive';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { Dock } from '@/components/ui/Dock';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { BORDER, PAGE_MAX_WIDTH, SPACE } from '@/constants/sizes';

interface SheetProps {
  title: string;
  dock: ReactNode;
  children?: ReactNode;
}

/** The frame of whatever `openSheet` shows. */
export function Sheet({ title, dock, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
      <Arrive from="below" style={[styles.column, { paddingBottom: bottom + SPACE.page }]}>
        <ScrollArea style={styles.body}>
          <Text role="heading" size="large" strong numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {children}
        </ScrollArea>
        <Dock>{dock}</Dock>
      </Arrive>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  sheet: {
    flexShrink: 1,
    borderTopWidth: 2 * BORDER,
    borderColor: theme.ink,
    backgroundColor: theme.page,
  },
  column: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.page,
  },
  body: { flexGrow: 0 },
  title: { paddingHorizontal: SPACE.tight, paddingTop: SPACE.large, marginBottom: SPACE.small },
}));
