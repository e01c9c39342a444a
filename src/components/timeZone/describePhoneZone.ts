import type { Settings } from '@/models/Settings';
import type { PhoneZoneComparison, TimeZoneState } from '@/services/timeZone/TimeZoneService';
import { formatUtcOffset } from '@/utils/formatTime';
import { formatZoneName } from '@/utils/formatZone';

import type { ZoneActionLabel, ZoneNoticeContent } from './ZoneNotice';

interface PhoneZoneFacts extends PhoneZoneComparison {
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
function explainSubstitute({ phoneRules, zoneName }: PhoneZoneFacts, target: string): string {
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

function describeNoTarget({ tzMode, zoneName }: PhoneZoneFacts): ZoneNoticeContent {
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

function describeOutdatedRules(facts: PhoneZoneFacts, target: string): ZoneNoticeContent {
  const { zoneName, displayOffsetMin, hasRoot } = facts;
  const hasSubstitute = target !== zoneName;
  const remedy = hasSubstitute
    ? `Set your phone to ${formatZoneName(target)}, which has the right time.`
    : 'Check for a system update.';
  return {
    tone: 'warning',
    title: 'Your phone’s zone rules are out of date',
    body: `${formatZoneName(zoneName)} is now on ${formatUtcOffset(displayOffsetMin)}, as Sixpip shows. ${remedy}`,
    actionLabels: hasSubstitute ? [hasRoot ? 'Set phone’s zone' : 'Open date settings'] : [],
  };
}

function describeMismatch(facts: PhoneZoneFacts, target: string): ZoneNoticeContent {
  const { tzMode, applyStatus, hasRoot } = facts;
  const targetText = formatZone(target, facts.displayOffsetMin);
  const situation = `Your phone is still on ${formatZone(facts.phoneZoneId, facts.phoneOffsetMin)}. ${explainSubstitute(facts, target)}`;
  const manualStep = `In date settings, ${facts.isAutoTimeZoneEnabled ? 'turn off automatic time zone and ' : ''}choose ${targetText}.`;
  const title =
    tzMode === 'offset' ? 'Shown in Sixpip only' : `Set your phone to ${formatZoneName(target)}`;

  if (applyStatus === 'failed' && hasRoot) {
    return {
      tone: 'error',
      title: 'Could not set your phone’s zone',
      body: situation + manualStep,
      actionLabels: ['Open date settings', 'Set phone’s zone'],
    };
  }
  return {
    tone: 'primary',
    title,
    body: situation + (hasRoot ? `Sixpip can set it to ${targetText}.` : manualStep),
    actionLabels: [hasRoot ? 'Set phone’s zone' : 'Open date settings'],
  };
}

function describeMatch(facts: PhoneZoneFacts, target: string): ZoneNoticeContent | null {
  const { tzMode, applyStatus, phoneZoneId, phoneOffsetMin } = facts;
  const explanation = phoneZoneId === target ? explainSubstitute(facts, target) : '';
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
    title: `Your phone shows ${formatZoneName(facts.zoneName)} time`,
    body: `${explanation}It is already on ${phoneText}.`,
    actionLabels,
  };
}

/** Says how the phone's zone relates to the display zone, or returns null if that is obvious. */
export function describePhoneZone(facts: PhoneZoneFacts): ZoneNoticeContent | null {
  const { targetZoneId, zoneName, phoneZoneId } = facts;
  if (targetZoneId === null) {
    return facts.tzMode === 'system' ? null : describeNoTarget(facts);
  }
  if (facts.applyStatus === 'applying') {
    return {
      tone: 'primary',
      icon: 'shield-sync-outline',
      title: `Setting your phone to ${formatZoneName(targetZoneId)}…`,
      body: 'Allow root access if your phone asks.',
      actionLabels: [],
    };
  }
  if (
    facts.phoneRules === 'outdated' &&
    facts.applyStatus !== 'failed' &&
    (phoneZoneId === zoneName || targetZoneId === zoneName)
  ) {
    return describeOutdatedRules(facts, targetZoneId);
  }
  return facts.isMatching
    ? describeMatch(facts, targetZoneId)
    : describeMismatch(facts, targetZoneId);
}
