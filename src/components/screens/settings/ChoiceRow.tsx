import type { ReactElement } from 'react';

import { DialogRow } from '@/components/lists/DialogRow';
import { ChoiceDialog, type ChoiceDialogProps } from '@/components/modals/ChoiceDialog';
import type { IconName } from '@/constants/icons';

interface ChoiceRowProps<Value extends string> extends Omit<ChoiceDialogProps<Value>, 'onDismiss'> {
  icon: IconName;
}

export function ChoiceRow<Value extends string>({
  icon,
  ...dialogProps
}: ChoiceRowProps<Value>): ReactElement {
  const savedOption = dialogProps.options.find(({ value }) => value === dialogProps.savedValue);

  return (
    <DialogRow
      icon={icon}
      title={dialogProps.title}
      value={savedOption?.title ?? ''}
      renderDialog={(closeDialog) => <ChoiceDialog {...dialogProps} onDismiss={closeDialog} />}
    />
  );
}
