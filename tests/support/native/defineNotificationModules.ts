import type { FakePlatform } from '@dev/fakes/createFakePlatform';

import { defineExpoModule } from './defineExpoModule';

interface NativeRequest {
  identifier: string;
  content: object;
  trigger: object;
}

/** Defines the native modules of expo-notifications, as they behave on Android 13 and later. */
export function defineNotificationModules({ appLifecycle }: FakePlatform) {
  const channels = new Map<string, object>();
  const visibleRequests = new Map<string, NativeRequest>();
  const unhandledRequests = new Map<string, NativeRequest>();
  // A new install reports `denied`, because its notifications are not enabled yet.
  const permission = { status: 'denied', canAskAgain: true };
  let lastResponse: object | null = null;

  function presentRequest(request: NativeRequest) {
    if (permission.status === 'granted') {
      visibleRequests.set(request.identifier, request);
    }
  }

  defineExpoModule('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: async () => {
      if (permission.canAskAgain && channels.size > 0) {
        permission.status = 'granted';
      }
      return permission;
    },
  });
  defineExpoModule('ExpoNotificationChannelGroupManager', {});
  defineExpoModule('ExpoNotificationChannelManager', {
    getNotificationChannelAsync: async (id: string) => channels.get(id) ?? null,
    setNotificationChannelAsync: async (id: string, channel: object) => channels.set(id, channel),
  });
  defineExpoModule('ExpoNotificationPresenter', {
    dismissNotificationAsync: async (identifier: string) => void visibleRequests.delete(identifier),
  });
  const handler = defineExpoModule('ExpoNotificationsHandlerModule', {
    handleNotificationAsync: async (id: string, behavior: { shouldShowList: boolean }) => {
      if (behavior.shouldShowList) {
        presentRequest(unhandledRequests.get(id)!);
      }
    },
  });
  defineExpoModule('ExpoNotificationScheduler', {
    scheduleNotificationAsync: async (identifier: string, content: object, trigger: object) => {
      const request = { identifier, content, trigger };
      if (appLifecycle.isForeground()) {
        unhandledRequests.set(identifier, request);
        handler.emitEvent('onHandleNotification', { id: identifier, notification: { request } });
      } else {
        presentRequest(request);
      }
      return identifier;
    },
  });
  const emitter = defineExpoModule('ExpoNotificationsEmitter', {
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
  });

  function tapNotification(identifier: string) {
    lastResponse = { notification: { request: visibleRequests.get(identifier) } };
    visibleRequests.delete(identifier);
    // The event waits for the JavaScript thread; the stored response is readable at once.
    setTimeout(emitter.emitEvent, 0, 'onDidReceiveNotificationResponse', lastResponse);
  }

  return { channels, permission, visibleRequests, tapNotification };
}
