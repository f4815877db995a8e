import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';

interface CancelOrDoneProps {
  doneLabel?: string;
  disabled?: boolean;
  onCancel(): void;
  onDone(): void;
}

/** The dock of a sheet that edits one value. */
export function CancelOrDone({
  doneLabel = 'Done',
  disabled,
  onCancel,
  onDone,
}: CancelOrDoneProps): ReactNode {
  return (
    <>
      <Button label="Cancel" grow onPress={onCancel} />
      <Button label={doneLabel} variant="solid" grow disabled={disabled} onPress={onDone} />
    </>
  );
}
