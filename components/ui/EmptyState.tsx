import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Plus, Search } from '@/components/icons/glyphs';
import type { Glyph } from '@/components/icons/Icon';
import { Headline } from './Headline';
import { ScrollArea } from './ScrollArea';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** Says what to do next. */
  text: string;
  /** Has a plus unless it is given another icon. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
}

/** For a place that scrolls already. */
export function EmptyMessage({ action, ...headline }: EmptyStateProps): ReactNode {
  return (
    <Headline {...headline}>
      {action && (
        <View style={styles.action}>
          <Button variant="solid" icon={Plus} {...action} />
        </View>
      )}
    </Headline>
  );
}

export const EmptyState = memo(function EmptyState(props: EmptyStateProps): ReactNode {
  return (
    <ScrollArea>
      <EmptyMessage {...props} />
    </ScrollArea>
  );
});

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
  action: { minWidth: 208, maxWidth: '100%' },
});
