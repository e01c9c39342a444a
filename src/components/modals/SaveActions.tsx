import type { ReactElement } from 'react';

import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/forms/ButtonRow';

/** Keeps the short labels in one row, which leaves room for an input above the keyboard. */
const MIN_BUTTON_WIDTH = 66;

interface SaveActionsProps {
  isSaving: boolean;
  onCancel(): void;
  onSave(): void;
}

export function SaveActions({ isSaving, onCancel, onSave }: SaveActionsProps): ReactElement {
  return (
    <ButtonRow minButtonWidth={MIN_BUTTON_WIDTH}>
      <ActionButton variant="outlined" label="Cancel" onPress={onCancel} />
      <ActionButton label="Save" isBusy={isSaving} onPress={onSave} />
    </ButtonRow>
  );
}
