import { type ReactElement, type ReactNode, useState } from 'react';

import type { RowProps } from './RowContent';
import { ValueRow } from './ValueRow';

interface DialogRowProps extends RowProps {
  value: string;
  renderDialog(closeDialog: () => void): ReactNode;
}

/** A row that opens a dialog when it is tapped. */
export function DialogRow({ renderDialog, ...rowProps }: DialogRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ValueRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
