import { type ReactElement, useRef, useState } from 'react';

const INPUT_RANGES = { date: { min: '1970-01-01', max: '2100-12-31' }, time: {} };

interface PickerFieldProps {
  label: string;
  type: 'date' | 'time';
  value: string;
  isDisabled: boolean;
  onConfirm(value: string): void;
}

/** A row that opens a picker. As on Android, the value applies at the moment of OK. */
export function PickerField({
  label,
  type,
  value,
  isDisabled,
  onConfirm,
}: PickerFieldProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [draftValue, setDraftValue] = useState(value);

  function openPicker(): void {
    setDraftValue(value);
    // A modal dialog would cover the countdown overlay.
    dialogRef.current?.show();
  }

  return (
    <>
      <button className="field" disabled={isDisabled} onClick={openPicker}>
        {label} <span className="hint">{value}</span>
      </button>
      <dialog ref={dialogRef} className="picker" aria-label={`${label} picker`}>
        <form method="dialog" onSubmit={() => onConfirm(draftValue)}>
          <label>
            Set {type}
            <input
              type={type}
              value={draftValue}
              onChange={(event) => setDraftValue(event.target.value)}
              required
              {...INPUT_RANGES[type]}
            />
          </label>
          <div className="button-row">
            <button type="button" onClick={() => dialogRef.current?.close()}>
              Cancel
            </button>
            <button>OK</button>
          </div>
        </form>
      </dialog>
    </>
  );
}
