import type { Settings } from '@/models/Settings';
import type { PhoneZoneComparison, TimeZoneState } from '@/services/timeZone/TimeZoneService';
import { formatUtcOffset } from '@/utils/formatTime';
import { formatZoneName } from '@/utils/formatZone';

import type { ZoneActionLabel, ZoneNoticeContent } from './ZoneNotice';

interface PhoneZoneState extends PhoneZoneComparison {
  /** `displayZone.name`. */
  zoneName: string;
  tzMode: Settings['tzMode'];
  applyStatus: TimeZoneState['applyStatus'];
  hasRoot: boolean;
}

/** Returns "Tokyo (UTC+09:00)", or only the offset for a zone that is named after it. */
function formatZone(zoneId: string, offsetMin: number): string {
  const name = formatZoneName(zoneId);
  return name.startsWith('UTC') ? name : `${name} (${formatUtcOffset(offsetMin)})`;
}

/** Returns a sentence and a space if the target is not the display zone, or else no text. */
function explainSubstitute({ phoneRules, zoneName }: PhoneZoneState, target: string): string {
  if (phoneRules === 'current') {
    return '';
  }
  const city = formatZoneName(zoneName);
  const cause =
    phoneRules === 'outdated'
      ? `Your phone’s rules for ${city} are out of date`
      : `Your phone does not list ${city}`;
  return `${cause}, but ${formatZoneName(target)} has the same time. `;
}

function describeNoTarget({ tzMode, zoneName }: PhoneZoneState): ZoneNoticeContent {
  return {
    tone: 'primary',
    title: 'Shown in Sixpip only',
    body:
      tzMode === 'offset'
        ? `Your phone cannot be set to ${zoneName}, because none of its zones stays at that offset all year.`
        : `Your phone has neither ${formatZoneName(zoneName)} nor a zone with the same time. A system update may add it.`,
    actionLabels: [],
  };
}

function describeOutdatedRules(state: PhoneZoneState, target: string): ZoneNoticeContent {
  const { zoneName, displayOffsetMin, hasRoot } = state;
  const hasSubstitute = target !== zoneName;
  const adviceText = hasSubstitute
    ? `Set your phone to ${formatZoneName(target)}, which has the right time.`
    : 'Check for a system update.';
  return {
    tone: 'warning',
    title: 'Your phone’s zone rules are out of date',
    body: `${formatZoneName(zoneName)} is now on ${formatUtcOffset(displayOffsetMin)}, as Sixpip shows. ${adviceText}`,
    actionLabels: hasSubstitute ? [hasRoot ? 'Set phone’s zone' : 'Open date settings'] : [],
  };
}

function describeMismatch(state: PhoneZoneState, target: string): ZoneNoticeContent {
  const { tzMode, applyStatus, hasRoot } = state;
  const targetText = formatZone(target, state.displayOffsetMin);
  const statusText = `Your phone is still on ${formatZone(state.phoneZoneId, state.phoneOffsetMin)}. ${explainSubstitute(state, target)}`;
  const instructionText = `In date settings, ${state.isAutoTimeZoneEnabled ? 'turn off automatic time zone and ' : ''}choose ${targetText}.`;
  const title =
    tzMode === 'offset' ? 'Shown in Sixpip only' : `Set your phone to ${formatZoneName(target)}`;

  if (applyStatus === 'failed' && hasRoot) {
    return {
      tone: 'error',
      title: 'Could not set your phone’s zone',
      body: statusText + instructionText,
      actionLabels: ['Open date settings', 'Set phone’s zone'],
    };
  }
  return {
    tone: 'primary',
    title,
    body: statusText + (hasRoot ? `Sixpip can set it to ${targetText}.` : instructionText),
    actionLabels: [hasRoot ? 'Set phone’s zone' : 'Open date settings'],
  };
}

function describeMatch(state: PhoneZoneState, target: string): ZoneNoticeContent | null {
  const { tzMode, applyStatus, phoneZoneId, phoneOffsetMin } = state;
  const explanation = phoneZoneId === target ? explainSubstitute(state, target) : '';
  const phoneText = formatZone(phoneZoneId, phoneOffsetMin);
  const actionLabels: ZoneActionLabel[] =
    tzMode === 'location' || tzMode === 'zone' ? ['Choose a zone'] : [];

  if (applyStatus === 'applied') {
    return {
      tone: 'success',
      title: `Phone set to ${formatZoneName(target)}`,
      body: `${explanation}Sixpip checked the change: Android now reports ${phoneText}.`,
      actionLabels,
    };
  }
  if (tzMode === 'system') {
    return null;
  }
  return {
    tone: 'success',
    title: `Your phone shows ${formatZoneName(state.zoneName)} time`,
    body: `${explanation}It is already on ${phoneText}.`,
    actionLabels,
  };
}

/** Says how the phone's zone relates to the display zone, or returns null if that is obvious. */
export function describePhoneZone(state: PhoneZoneState): ZoneNoticeContent | null {
  const { targetZoneId, zoneName, phoneZoneId } = state;
  if (targetZoneId === null) {
    return state.tzMode === 'system' ? null : describeNoTarget(state);
  }
  if (state.applyStatus === 'applying') {
    return {
      tone: 'primary',
      icon: 'shield-sync-outline',
      title: `Setting your phone to ${formatZoneName(targetZoneId)}…`,
      body: 'Allow root access if your phone asks.',
      actionLabels: [],
    };
  }
  if (
    state.phoneRules === 'outdated' &&
    state.applyStatus !== 'failed' &&
    (phoneZoneId === zoneName || targetZoneId === zoneName)
  ) {
    return describeOutdatedRules(state, targetZoneId);
  }
  return state.isMatching
    ? describeMatch(state, targetZoneId)
    : describeMismatch(state, targetZoneId);
}
