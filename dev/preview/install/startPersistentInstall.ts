import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakePlatform } from '@dev/fakes/createFakePlatform';
import { createRelayClient } from '@dev/relay/createRelayClient';

import { persistPhoneState } from './persistPhoneState';
import { PreviewSession } from '../PreviewSession';
import { TrueTime } from '../TrueTime';

/** The session without a scenario: real time, real UDP and the browser's storage. */
export function startPersistentInstall(): PreviewSession {
  const relayUrl = process.env.EXPO_PUBLIC_RELAY_URL;
  if (relayUrl === undefined) {
    throw new Error('EXPO_PUBLIC_RELAY_URL is not set. Start the preview with "npm run dev".');
  }
  const trueTime = new TrueTime(Date.now);
  const phone = createFakePlatform(() => trueTime.getEpochMs());
  phone.systemSettings.setTimeZoneId(Intl.DateTimeFormat().resolvedOptions().timeZone);
  phone.database.persistentStorage = AsyncStorage;
  persistPhoneState(phone);

  return new PreviewSession(phone, trueTime, {
    ...createRelayClient(relayUrl, phone.clock),
    keyValueStorage: AsyncStorage,
    randomSource: {
      getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
  });
}
