import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText>{message}</AppText>
      <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={onConfirm} />
      <Button label={cancelLabel} variant="tonal" onPress={onCancel} />
    </Sheet>
  );
}
