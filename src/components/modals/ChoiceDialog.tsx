import { type ReactElement, type ReactNode, useState } from 'react';

import { RadioCardGroup, type RadioOption } from '@/components/forms/RadioCardGroup';
import { useScrollToEnd } from '@/hooks/useScrollToEnd';

import { AppDialog } from './AppDialog';
import { SaveActions } from './SaveActions';

export interface ChoiceDialogProps<Value extends string> {
  title: string;
  subtitle: string;
  options: readonly RadioOption<Value>[];
  savedValue: Value;
  /** Resolves to true to close the dialog. */
  onSave(value: Value): Promise<boolean>;
  onDismiss(): void;
  children?: ReactNode;
}

export function ChoiceDialog<Value extends string>({
  options,
  savedValue,
  onSave,
  children,
  ...dialogProps
}: ChoiceDialogProps<Value>): ReactElement {
  const { scrollViewRef, scrollToEnd } = useScrollToEnd();
  const [selectedValue, setSelectedValue] = useState(savedValue);
  const [isSaving, setIsSaving] = useState(false);

  async function saveSelection(): Promise<void> {
    setIsSaving(true);
    const isSaved = await onSave(selectedValue);
    setIsSaving(false);
    if (isSaved) {
      dialogProps.onDismiss();
    } else {
      scrollToEnd();
    }
  }

  return (
    <AppDialog
      {...dialogProps}
      scrollViewRef={scrollViewRef}
      actions={
        <SaveActions isSaving={isSaving} onCancel={dialogProps.onDismiss} onSave={saveSelection} />
      }
    >
      <RadioCardGroup<Value> options={options} value={selectedValue} onChange={setSelectedValue} />
      {children}
    </AppDialog>
  );
}
