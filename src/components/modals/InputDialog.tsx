import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { type Preset, PresetChips } from '@/components/forms/PresetChips';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { useScrollToEnd } from '@/hooks/useScrollToEnd';
import { useTextForm } from '@/hooks/useTextForm';

import { AppDialog } from './AppDialog';
import { SaveActions } from './SaveActions';

interface InputDialogProps<Value> extends Pick<
  TextFieldProps<Value>,
  'label' | 'hint' | 'keyboardType'
> {
  title: string;
  subtitle: string;
  initialText: string;
  presets: readonly Preset[];
  /** Turns the typed text into a value, or into the message that the user sees. */
  schema: z.ZodType<Value, string>;
  /** Renders below the input. `value` is undefined while the typed text is invalid. */
  renderDetails?(value: Value | undefined, showValidationError: () => void): ReactNode;
  /** Resolves to true to close the dialog, or to false to keep the typed text. */
  onSave(value: Value): Promise<boolean>;
  onDismiss(): void;
}

export function InputDialog<Value>({
  title,
  subtitle,
  initialText,
  presets,
  schema,
  renderDetails,
  onSave,
  onDismiss,
  ...fieldProps
}: InputDialogProps<Value>): ReactElement {
  const { control, formState, handleSubmit, setValue, trigger } = useTextForm(schema, initialText);
  const { scrollViewRef, scrollToEnd } = useScrollToEnd();
  const typedText = useWatch({ control, name: 'text' });

  async function saveValue({ text: value }: { text: Value }): Promise<void> {
    if (await onSave(value)) {
      onDismiss();
    }
  }

  function submitForm(): void {
    // On a small phone, the keyboard leaves no room for a message about the input or the write.
    Keyboard.dismiss();
    void handleSubmit(saveValue, scrollToEnd)();
  }

  return (
    <AppDialog
      title={title}
      subtitle={subtitle}
      scrollViewRef={scrollViewRef}
      hasUnsavedInput={typedText !== initialText}
      onDismiss={onDismiss}
      actions={
        <SaveActions isSaving={formState.isSubmitting} onCancel={onDismiss} onSave={submitForm} />
      }
    >
      <PresetChips
        presets={presets}
        selectedText={typedText}
        onSelect={(text) => setValue('text', text, { shouldValidate: true })}
      />
      <TextField {...fieldProps} control={control} onSubmit={submitForm} />
      {renderDetails?.(schema.safeParse(typedText).data, () => void trigger())}
    </AppDialog>
  );
}
