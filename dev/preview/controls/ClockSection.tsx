import type { ReactElement } from 'react';

import { SECOND_MS } from '@/constants/time';
import type { FakeDeviceClock } from '@dev/fakes/FakeDeviceClock';

import { ControlSection } from './ControlSection';
import { usePolling } from '../usePolling';

/** About 31 years, which keeps the wall clock between 1970 and 2100. */
const MAX_OFFSET_SECONDS = 1e9;

function describeOffset(offsetMs: number): string {
  if (Math.round(offsetMs) === 0) {
    return 'Exact';
  }
  const seconds = (Math.abs(offsetMs) / SECOND_MS).toLocaleString('en-GB');
  return `${seconds} s ${offsetMs > 0 ? 'behind' : 'ahead'}`;
}

export function ClockSection({ clock }: { clock: FakeDeviceClock }): ReactElement {
  usePolling();

  function setClock(form: FormData): void {
    const aheadSeconds = Number(form.get('sign')) * Number(form.get('seconds'));
    clock.setWallClock(clock.getTrueTimeMs() + aheadSeconds * SECOND_MS);
  }

  return (
    <ControlSection title="Phone clock">
      <p className="key-value">{describeOffset(clock.getTrueOffsetMs())}</p>
      <form
        className="button-row"
        onSubmit={(event) => {
          event.preventDefault();
          setClock(new FormData(event.currentTarget, event.nativeEvent.submitter));
        }}
      >
        <input
          type="number"
          name="seconds"
          aria-label="Offset in seconds"
          defaultValue={42}
          min={0}
          max={MAX_OFFSET_SECONDS}
          step="any"
          required
        />
        s
        <button name="sign" value={1}>
          Ahead
        </button>
        <button name="sign" value={-1}>
          Behind
        </button>
      </form>
    </ControlSection>
  );
}
