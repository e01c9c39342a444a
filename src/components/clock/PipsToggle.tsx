import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { HeaderAction } from '@/components/navigation/HeaderAction';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { usePipFailureSnackbar } from '@/hooks/usePipFailureSnackbar';
import { useScreenLock } from '@/hooks/useScreenLock';
import { useSync } from '@/hooks/useSync';

/** While the toggle is on, the pips sound whenever a screen that shows it is visible. */
export function PipsToggle(): ReactElement {
  const { pipSignal, referenceClock } = useServices();
  const isOn = useStore(pipSignal, (state) => state.isToggleOn);
  const isPlaying = useIsScreenVisible() && isOn;
  const { runSync } = useSync();
  const showSnackbar = useSnackbar();

  useEffect(() => (isPlaying ? pipSignal.requestPips() : undefined), [isPlaying, pipSignal]);
  // The next signal can be further away than the display timeout.
  useScreenLock(isOn);
  usePipFailureSnackbar();

  function hasReferenceTime(): boolean {
    return referenceClock.getReading().status === 'synced';
  }

  function enablePips(): void {
    pipSignal.setToggle(true);
    showSnackbar('Five short pips, then a long one on each minute.');
  }

  async function syncAndEnablePips(): Promise<void> {
    await runSync('syncNow');
    if (hasReferenceTime()) {
      enablePips();
    }
  }

  function togglePips(): void {
    if (isOn) {
      pipSignal.setToggle(false);
    } else if (hasReferenceTime()) {
      enablePips();
    } else {
      showSnackbar('The pips need the exact time.', {
        label: 'Sync first',
        onPress: syncAndEnablePips,
      });
    }
  }

  return (
    <HeaderAction
      icon={isOn ? 'volume-high' : 'volume-off'}
      label={isOn ? 'Turn pips off' : 'Turn pips on'}
      isActive={isOn}
      onPress={togglePips}
    />
  );
}
