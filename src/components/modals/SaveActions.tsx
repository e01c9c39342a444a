import type { ReactElement } from 'react';

import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow } from '@/components/forms/ButtonRow';

interface SaveActionsProps {
  isSaving: boolean;
  onCancel(): void;
  onSave(): void;
}

export function SaveActions({ isSaving, onCancel, onSave }: SaveActionsProps): ReactElement {
  return (
    <ButtonRow>
      <ActionButton variant="outlined" label="Cancel" onPress={onCancel} />
      <ActionButton label="Save" isBusy={isSaving} onPress={onSave} />
    </ButtonRow>
  );
}
