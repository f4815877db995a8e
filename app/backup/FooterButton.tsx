import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/common/Button';
import { SPACE } from '@/constants/sizes';

/** A button on a line of its own, above the dock. */
export function FooterButton(props: ButtonProps): ReactNode {
  return (
    <View style={styles.line}>
      <Button {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: SPACE.small } });
