import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Arrive } from '@/components/common/Arrive';
import { Button, type ButtonProps } from '@/components/common/Button';
import { themedStyles } from '@/components/common/theme';
import { ChevronLeft, Plus, Trash } from '@/components/icons/glyphs';
import { BORDER, SPACE } from '@/constants/sizes';

/** The row of controls that ends a screen or a sheet. It wraps when text is large. */
export function Dock({ children }: { children: ReactNode }): ReactNode {
  return (
    <Arrive from="below" style={useStyles().dock}>
      {children}
    </Arrive>
  );
}

export const BackButton = memo(function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <Button label="Back" icon={ChevronLeft} iconOnly onPress={() => navigation.goBack()} />;
});

export function AddButton(props: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'>): ReactNode {
  return <Button variant="solid" icon={Plus} iconOnly {...props} />;
}

export function DeleteButton({ onPress }: Pick<ButtonProps, 'onPress'>): ReactNode {
  return <Button label="Delete" variant="danger" icon={Trash} iconOnly onPress={onPress} />;
}

const useStyles = themedStyles((theme) => ({
  dock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.small,
    paddingTop: SPACE.small,
    borderTopWidth: BORDER,
    borderColor: theme.rule,
  },
}));
