import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { createSampleEvent, createSampleHistory, toTimeoutEvent } from '@dev/sampleHistory';
import { advanceTime, openTab, pressButton } from '@tests/support/renderApp';
import {
  createCorrectionAt,
  getRowLabels,
  openStatsTab,
  renderAppWithHistory,
  renderStats,
} from '@tests/support/statsTab';

describe('rows', () => {
  test('a rootless Sync now appears as one check', async () => {
    const { phone } = await renderAppWithHistory([]);
    act(() => phone.clock.stepWallClock(-3000));
    await pressButton('Sync now');
    await advanceTime(10_000);
    await openStatsTab();

    expect(getRowLabels()).toEqual(['12:00, +3.0 s, Checked, Check, pool.ntp.org']);
  });

  test('Sync now in the empty state adds the first row', async () => {
    await renderStats([]);
    await pressButton('Sync now');
    await advanceTime(10_000);

    expect(getRowLabels()).toHaveLength(1);
  });

  test('a timeout has no offset', async () => {
    await renderStats([toTimeoutEvent(createSampleEvent())]);

    expect(getRowLabels()).toEqual(['00:00, No answer, Timed out, Check, pool.ntp.org']);
  });

  test('times follow the display zone and the clock format', async () => {
    await renderStats([createCorrectionAt('09:00', -41)], {
      tzMode: 'offset',
      tzOffsetMin: 345,
      clock24: false,
    });

    expect(getRowLabels()).toEqual(['2:45 PM, −41 ms, Applied, Automatic, pool.ntp.org']);
  });

  test('Today becomes Yesterday at midnight', async () => {
    await renderStats([createCorrectionAt('09:00', 40)]);
    expect(screen.getByText('Today')).toBeOnTheScreen();

    await advanceTime(12 * HOUR_MS);

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  test('three corrections at least 1 h apart give drift per day and total corrected', async () => {
    // 50 ms in 1 h is 1200 ms a day, and 50 ms in 2 h is 600 ms a day.
    await renderStats([
      createCorrectionAt('08:00', -3000),
      createCorrectionAt('09:00', 50),
      createCorrectionAt('11:00', 50),
    ]);

    expect(screen.getByLabelText('Drift per day: +900 ms')).toBeOnTheScreen();
    expect(screen.getByLabelText('Corrected: 3.1 s')).toBeOnTheScreen();
    expect(screen.getByLabelText('Syncs: 3')).toBeOnTheScreen();
  });

  test('one pair shows a dash and says what is missing', async () => {
    await renderStats([createCorrectionAt('08:00', 40), createCorrectionAt('09:00', 40)], {
      mode: 'root',
    });

    expect(screen.getByLabelText('Drift per day: —')).toBeOnTheScreen();
    expect(screen.getByText(/needs 1 more correction/)).toBeOnTheScreen();
  });

  test('typical drift stays 960 ms a day after a boot three days behind', async () => {
    const hourlyCorrections = ['08:00', '09:00', '10:00'].map((time, index) => ({
      ...createCorrectionAt(time, 40),
      monotonicMs: index * (HOUR_MS - 40),
    }));
    const bootCorrection = {
      ...createCorrectionAt('11:30', 3 * DAY_MS),
      kind: 'boot' as const,
      monotonicMs: 90_000,
      bootCount: 101,
    };
    await renderStats([...hourlyCorrections, bootCorrection]);

    expect(screen.getByText('Your clock typically loses 960 ms a day (11 ppm).')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  const getChart = () => screen.getByRole('slider', { name: 'Offset chart' });
  const oldEvent = createSampleEvent({ at: Date.parse('2026-12-29T12:00Z'), offsetMs: -700 });

  test('does not plot a failure as zero', async () => {
    await renderStats([
      toTimeoutEvent(createSampleEvent()),
      createCorrectionAt('09:00', 40),
      createCorrectionAt('10:00', 55),
    ]);

    expect(getChart()).toHaveAccessibilityValue({ text: '+40 ms to +55 ms' });
  });

  test('a longer range adds older events', async () => {
    await renderStats([oldEvent, createCorrectionAt('09:00', 40)]);
    fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

    expect(getChart()).toHaveAccessibilityValue({ text: '−700 ms to +40 ms' });
  });

  test('a range without events offers to show all', async () => {
    await renderStats([oldEvent]);
    expect(screen.getByText('Nothing was measured in the last 24 hours.')).toBeOnTheScreen();

    await pressButton('Show all');

    expect(getChart()).toBeOnTheScreen();
  });

  test('is replaced by advice when every sync failed', async () => {
    await renderStats([toTimeoutEvent(createSampleEvent())]);

    expect(screen.getByText(/No sync has measured the clock yet/)).toBeOnTheScreen();
  });

  test('TalkBack steps through the points from the newest', async () => {
    await renderStats([createCorrectionAt('09:00', 40), createCorrectionAt('10:00', 55)]);
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(getChart()).toHaveAccessibilityValue({ text: '+40 ms · Applied, 1 Jan 2027, 09:00' });
  });
});

describe('loading', () => {
  test('nothing is loaded until the tab opens', async () => {
    const { services } = await renderAppWithHistory([createSampleEvent()]);
    await advanceTime(1000);

    expect(services.history.getState()).toEqual({ status: 'loading', events: [] });
  });

  test('nothing is loaded while the tab is hidden', async () => {
    const { services } = await renderStats([]);
    await openTab('Clock');
    await pressButton('Sync now');
    await advanceTime(10_000);

    expect(services.history.getState().events).toEqual([]);
  });

  test('rows appear while the figures are still loading', async () => {
    const { phone, services } = await renderAppWithHistory(
      createSampleHistory({ eventCount: 200, endEpochMs: 0 }),
    );
    services.history.subscribe(() => phone.database.stallOperations('read'));
    await openStatsTab();

    expect(getRowLabels()).not.toHaveLength(0);
    expect(screen.getByLabelText('Syncs: loading')).toBeOnTheScreen();
  });

  test('a failed read can be tried again', async () => {
    const { phone } = await renderAppWithHistory([createSampleEvent()]);
    phone.database.shouldFailReads = true;
    await openStatsTab();
    expect(screen.getByText('Could not read your history')).toBeOnTheScreen();

    phone.database.shouldFailReads = false;
    await pressButton('Try again');

    expect(getRowLabels()).toHaveLength(1);
  });
});
