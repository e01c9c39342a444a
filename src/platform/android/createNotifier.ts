import * as Notifications from 'expo-notifications';

import type { NotificationContent, NotificationKind, Notifier } from '@/platform/Notifier';
import type { PermissionStatus } from '@/platform/PermissionStatus';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { toPermissionStatus } from './toPermissionStatus';

interface Channel {
  id: string;
  settings: Notifications.NotificationChannelInput;
  /** Android 7 has no channels, and reads the equivalent options from each notification. */
  contentOptions: Notifications.NotificationContentInput;
}

const ALERT_CHANNEL: Channel = {
  id: 'alerts',
  settings: {
    name: 'Clock alerts',
    description: 'When your clock is off or root access was refused',
    importance: Notifications.AndroidImportance.DEFAULT,
  },
  contentOptions: { priority: Notifications.AndroidNotificationPriority.DEFAULT },
};

const SYNC_RESULT_CHANNEL: Channel = {
  id: 'sync-results',
  settings: {
    name: 'Sync results',
    description: 'A silent note after each sync',
    importance: Notifications.AndroidImportance.LOW,
    showBadge: false,
  },
  contentOptions: { priority: Notifications.AndroidNotificationPriority.LOW, sound: false },
};

const CHANNELS_BY_KIND: Record<NotificationKind, Channel> = {
  offsetAlert: ALERT_CHANNEL,
  rootDenied: ALERT_CHANNEL,
  syncResult: SYNC_RESULT_CHANNEL,
};

function isNotificationKind(identifier: string): identifier is NotificationKind {
  return Object.keys(CHANNELS_BY_KIND).includes(identifier);
}

async function getPermission(): Promise<PermissionStatus> {
  // The user can switch off the alert channel alone, which leaves the permission granted.
  const alertChannel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL.id);
  if (alertChannel?.importance === Notifications.AndroidImportance.NONE) {
    return 'blocked';
  }
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  // Expo documents that the Android 13 prompt does not appear until a channel exists.
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL.id, ALERT_CHANNEL.settings);
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

async function showNotification(
  kind: NotificationKind,
  content: NotificationContent,
): Promise<void> {
  const channel = CHANNELS_BY_KIND[kind];
  await Notifications.setNotificationChannelAsync(channel.id, channel.settings);
  await Notifications.scheduleNotificationAsync({
    identifier: kind,
    content: { ...content, ...channel.contentOptions },
    trigger: { channelId: channel.id },
  });
}

function subscribeToTaps(listener: (kind: NotificationKind) => void): Unsubscribe {
  // The library stores each tap before it emits the event. Consuming the stored tap in both cases
  // reports it once, even if it arrives during this subscription.
  function consumeStoredTap(): void {
    const identifier = Notifications.getLastNotificationResponse()?.notification.request.identifier;
    if (identifier !== undefined && isNotificationKind(identifier)) {
      Notifications.clearLastNotificationResponse();
      listener(identifier);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeStoredTap);
  consumeStoredTap();
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, the library drops each notification while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    showNotification,
    dismissNotification: (kind) => Notifications.dismissNotificationAsync(kind),
    subscribeToTaps,
  };
}
