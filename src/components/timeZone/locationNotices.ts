import type { LocationIssue } from '@/services/timeZone/TimeZoneService';

import type { ZoneNoticeContent } from './ZoneNotice';

const PERMISSION_NOTICE: ZoneNoticeContent = {
  tone: 'warning',
  icon: 'map-marker-off-outline',
  title: 'Location permission denied',
  body: 'Sixpip cannot tell where you are, so it follows the system time zone.',
  actionLabels: ['Allow location', 'Choose a zone'],
};

export const LOCATION_NOTICES: Record<LocationIssue['type'], ZoneNoticeContent> = {
  permissionDenied: PERMISSION_NOTICE,
  permissionBlocked: { ...PERMISSION_NOTICE, actionLabels: ['Open app settings', 'Choose a zone'] },
  locationOff: {
    tone: 'warning',
    icon: 'crosshairs-off',
    title: 'Location is off',
    body: 'Your time zone cannot follow you until you turn it on.',
    actionLabels: ['Turn on location', 'Choose a zone'],
  },
  noFix: {
    tone: 'warning',
    icon: 'crosshairs-question',
    title: 'Could not find your location',
    body: 'The time zone is unchanged. Move near a window or turn on Wi-Fi, then try again.',
    actionLabels: ['Try again', 'Choose a zone'],
  },
  noPlayServices: {
    tone: 'warning',
    title: 'Google Play services is missing',
    body: 'Sixpip needs it to find your location. Choose your zone instead.',
    actionLabels: ['Choose a zone'],
  },
  saveFailed: {
    tone: 'error',
    title: 'Could not save your time zone',
    body: 'Free some storage, then try again.',
    actionLabels: ['Try again'],
  },
  nearBorder: {
    tone: 'warning',
    icon: 'map-marker-question-outline',
    title: 'You are near a time zone border',
    body: 'Which side are you on? Nothing changes until you choose.',
    actionLabels: ['Choose your side'],
  },
};
