import { act, fireEvent, screen } from '@testing-library/react-native';

import { matchMeasuredMs } from '@tests/support/matchMeasuredMs';
import { advanceTime, pressButton } from '@tests/support/renderApp';
import { createCorrectionAt, getRowLabels, renderStats } from '@tests/support/statsTab';
import { pressSyncNow, selectMenuItem } from '@tests/support/userActions';

const EMPTY_TITLE = 'No syncs yet — tap Sync now.';
const TWO_EVENTS = [createCorrectionAt('09:00', 40), createCorrectionAt('10:00', 55)];

/** The test renderer has no layout to swipe across. e2e/stats.spec.ts makes the real gesture. */
async function swipeRow(name: RegExp) {
  fireEvent(screen.getByRole('listitem', { name }), 'swipeableOpen');
  await advanceTime(500);
}

describe('deleting one event', () => {
  test('swiping away the only event shows the empty state', async () => {
    await renderStats([createCorrectionAt('09:00', 40)]);
    await swipeRow(/^09:00/);

    expect(getRowLabels()).toEqual([]);
    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('updates the figures', async () => {
    await renderStats(TWO_EVENTS);
    await swipeRow(/^10:00/);

    expect(screen.getByLabelText('Corrected: 40 ms')).toBeOnTheScreen();
  });

  test('Undo restores the row and the figures', async () => {
    await renderStats(TWO_EVENTS);
    await swipeRow(/^10:00/);
    await pressButton('Undo');

    expect(getRowLabels()).toHaveLength(2);
    expect(screen.getByLabelText('Corrected: 95 ms')).toBeOnTheScreen();
  });

  test('TalkBack has a delete action', async () => {
    await renderStats(TWO_EVENTS);
    fireEvent(screen.getByRole('listitem', { name: /^09:00/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime(500);

    expect(getRowLabels()).toEqual(['10:00, +55 ms, Applied, Automatic, pool.ntp.org']);
  });

  test('a failed deletion is reported and keeps the row', async () => {
    const { phone } = await renderStats(TWO_EVENTS);
    phone.database.shouldFailWrites = true;
    await swipeRow(/^10:00/);

    expect(screen.getByText(/^Could not delete the sync/)).toBeOnTheScreen();
    expect(getRowLabels()).toHaveLength(2);
  });

  test('a failed Undo can be tried again', async () => {
    const { phone } = await renderStats(TWO_EVENTS);
    await swipeRow(/^10:00/);
    phone.database.shouldFailWrites = true;
    await pressButton('Undo');
    phone.database.shouldFailWrites = false;
    await pressButton('Try again');

    expect(getRowLabels()).toHaveLength(2);
  });
});

describe('Clear all', () => {
  test('deletes every event after confirmation', async () => {
    const { services } = await renderStats(TWO_EVENTS);
    await selectMenuItem('Clear all');
    await pressButton('Clear all');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(await services.repositories.syncEvents.getEventPage(10)).toEqual([]);
  });

  test('deletes nothing when it is cancelled', async () => {
    await renderStats(TWO_EVENTS);
    await selectMenuItem('Clear all');
    await pressButton('Cancel');

    expect(getRowLabels()).toHaveLength(2);
  });

  test('leaves the reference time intact', async () => {
    const { phone, services } = await renderStats([]);
    act(() => phone.clock.stepWallClock(-3000));
    await pressSyncNow();
    await selectMenuItem('Clear all');
    await pressButton('Clear all');

    expect(services.referenceClock.getReading()).toMatchObject({
      status: 'synced',
      offsetMs: matchMeasuredMs(3000),
    });
  });

  test('reports a failure', async () => {
    const { phone } = await renderStats(TWO_EVENTS);
    phone.database.shouldFailWrites = true;
    await selectMenuItem('Clear all');
    await pressButton('Clear all');

    expect(screen.getByText(/^Could not clear the history/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('opens the share sheet with the events', async () => {
    const { phone } = await renderStats(TWO_EVENTS);
    await pressButton('Export as CSV');
    await advanceTime(100);

    expect(phone.fileSharer.sharedFiles).toMatchObject([
      { content: expect.stringContaining('2,2027-01-01T10:00:00.000Z,auto,pool.ntp.org,ok,55,') },
    ]);
  });

  test('reports a share sheet that fails', async () => {
    const { phone } = await renderStats(TWO_EVENTS);
    jest.spyOn(phone.fileSharer, 'shareFile').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Export as CSV');
    await advanceTime(100);

    expect(screen.getByText(/^Could not export the history/)).toBeOnTheScreen();
  });
});
