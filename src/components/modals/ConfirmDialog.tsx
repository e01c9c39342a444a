import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/forms/ButtonRow';

import { AppDialog, type AppDialogProps } from './AppDialog';

interface ConfirmDialogProps extends Pick<AppDialogProps, 'title' | 'icon' | 'tone' | 'onDismiss'> {
  body: string;
  confirmLabel: string;
  dismissLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
}

/** The `error` tone marks a destructive action. */
export function ConfirmDialog({
  body,
  confirmLabel,
  dismissLabel = 'Cancel',
  isBusy,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <AppDialog
      {...dialogProps}
      actions={
        <ButtonRow>
          <ActionButton variant="outlined" label={dismissLabel} onPress={dialogProps.onDismiss} />
          <ActionButton
            variant={dialogProps.tone === 'error' ? 'destructive' : 'filled'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text variant="bodyLarge">{body}</Text>
    </AppDialog>
  );
}
