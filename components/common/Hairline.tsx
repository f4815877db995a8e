import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BORDER } from '@/constants/sizes';
import { themedStyles } from './theme';

export function Hairline(): ReactNode {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles((theme) => ({
  line: { height: BORDER, backgroundColor: theme.rule },
}));
