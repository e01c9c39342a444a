import { act, screen } from '@testing-library/react-native';
import { Children } from 'react';
import { Text, type TextProps } from 'react-native';

import { navigateToAssistScreen } from '@tests/support/openAssistScreen';
import { navigateToTimeZoneScreen } from '@tests/support/openTimeZoneScreen';
import { advanceTime, openTab, pressButton, renderApp } from '@tests/support/renderApp';
import { createPhoneAt } from '@tests/support/startServices';
import { pressSyncNow } from '@tests/support/userActions';

let phone;

beforeEach(async () => {
  phone = createPhoneAt('2027-01-01T14:00:00Z');
  await renderApp(phone, { statusShows: 'sinceSync' });
  await pressSyncNow();
});

/** Returns the text elements that React renders again in the next `durationMs`. */
async function getRerenderedElements(durationMs: number) {
  const previousProps = new Set(screen.UNSAFE_getAllByType(Text).map(({ props }) => props));
  await advanceTime(durationMs);
  return screen.UNSAFE_getAllByType(Text).filter(({ props }) => !previousProps.has(props));
}

function getText({ props }: { props: TextProps }) {
  return Children.toArray(props.children).join('');
}

async function getRerenderedTexts(durationMs: number) {
  const elements = await getRerenderedElements(durationMs);
  return elements.map(getText);
}

describe('a tick renders again', () => {
  test('only the dial and the device time on the Clock tab', async () => {
    expect(await getRerenderedTexts(1000)).toEqual([
      'Reference time · UTC',
      '14:00:04',
      '.0',
      'Synced just now',
      '14:00:04',
    ]);
  });

  test('only the count in Manual assist', async () => {
    await navigateToAssistScreen();

    expect(await getRerenderedTexts(1000)).toEqual(['53', 'seconds to go']);
  });

  test.each(['Sync', 'Stats', 'Settings'] as const)('nothing on the %s tab', async (tabName) => {
    await openTab(tabName);
    await advanceTime(1000);

    expect(await getRerenderedTexts(1000)).toEqual([]);
  });
});

test.each([
  ['the Sync tab', () => openTab('Sync')],
  ['the Stats tab', () => openTab('Stats')],
  ['the time zone screen', navigateToTimeZoneScreen],
  ['Manual assist', navigateToAssistScreen],
  ['the full-screen clock', () => pressButton('Full-screen clock')],
])('%s renders nothing in the background', async (_screenName, openScreen) => {
  await openScreen();
  act(() => phone.appLifecycle.setForeground(false));
  await advanceTime(1000);

  expect(await getRerenderedTexts(120_000)).toEqual([]);
});

describe('for a screen reader', () => {
  test('the text that changes with a tick is not exposed', async () => {
    const elements = await getRerenderedElements(1000);

    const exposedElements = elements.filter(
      ({ props }) => props.importantForAccessibility !== 'no',
    );

    expect(exposedElements.map(getText)).toEqual(['Reference time · UTC']);
  });

  test('the time since the sync has no seconds', async () => {
    await advanceTime(10_000);

    expect(screen.getByLabelText('Synced less than a minute ago')).toHaveTextContent(
      'Synced 12 s ago',
    );
  });

  test('the countdown moves in steps of ten seconds', async () => {
    await navigateToAssistScreen();

    expect(screen.getByLabelText('At most 60 seconds to go')).toHaveTextContent(/^54/);
  });
});
