import type { ReactElement } from 'react';

import { SECOND_MS } from '@/constants/time';
import type { FakeCountdownOverlay } from '@dev/fakes/FakeCountdownOverlay';

import { usePolling } from '../usePolling';

function formatChronometer(seconds: number): string {
  return new Date(seconds * SECOND_MS).toISOString().slice(14, 19);
}

/** The overlay and the notification that the foreground service draws on a phone. */
export function CountdownWindows({
  countdown,
}: {
  countdown: FakeCountdownOverlay;
}): ReactElement | null {
  usePolling();
  const frame = countdown.getFrame();
  if (frame === null) {
    return null;
  }

  return (
    <>
      {frame.isOverlayVisible && (
        <button className="countdown-overlay" onClick={() => countdown.tapOverlay()}>
          <span className="count">{frame.remainingSeconds}</span>
          <strong>{frame.title}</strong>
          <span>{frame.dateText}</span>
          <span>{frame.instruction}</span>
        </button>
      )}
      {/* The key replays the heads-up animation for each new target. */}
      <section key={frame.title} className="countdown-notification" aria-label="Countdown">
        <div>
          <p className="hint">Sixpip · {formatChronometer(frame.remainingSeconds)}</p>
          <strong>{frame.title}</strong>
          <p className="hint">
            {frame.instruction} · {frame.dateText}
          </p>
        </div>
        <button onClick={() => countdown.dismissNotification()}>Stop</button>
      </section>
    </>
  );
}
