import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/common/Button';
import { ChevronLeft, ChevronRight } from '@/components/icons/glyphs';

type StepButtonProps = Pick<ButtonProps, 'label' | 'small' | 'disabled' | 'onPress'>;

export function PreviousButton(props: StepButtonProps): ReactNode {
  return <Button icon={ChevronLeft} iconOnly {...props} />;
}

export function NextButton(props: StepButtonProps): ReactNode {
  return <Button icon={ChevronRight} iconOnly {...props} />;
}
