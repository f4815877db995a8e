import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Hexagon } from '@/components/icons/Hexagon';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { SPACE } from '@/constants/sizes';
import { ScrollArea } from './ScrollArea';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** Says what to do next. */
  text: string;
  /** Has a plus unless it is given another icon. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <ScrollArea anchor="middle" contentContainerStyle={styles.content}>
      <Hexagon size={104}>
        <Icon glyph={icon} tone="ink" size={40} />
      </Hexagon>
      <Text size="large" strong centered>
        {title}
      </Text>
      <Text size="label" tone="muted" centered style={styles.text}>
        {text}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button variant="solid" icon={Plus} {...action} />
        </View>
      )}
    </ScrollArea>
  );
}

export function NoMatches({ query }: { query: string }): ReactNode {
  return (
    <EmptyState
      icon={Search}
      title="Nothing found"
      text={`Nothing matches “${query.trim()}”. Try fewer or other words.`}
    />
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACE.large, padding: SPACE.large },
  text: { maxWidth: 320 },
  action: { minWidth: 144, maxWidth: '100%' },
});
