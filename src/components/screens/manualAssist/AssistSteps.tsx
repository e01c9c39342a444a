import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';

import { StatusChip } from '@/components/layouts/StatusChip';
import { SurfaceCard } from '@/components/layouts/SurfaceCard';
import type { Status } from '@/constants/status';
import { FONT_FAMILY, GAP } from '@/constants/theme';
import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useAssistTarget } from '@/hooks/useAssistTarget';
import { useSetting } from '@/hooks/useSetting';
import { useSystemFlag } from '@/hooks/useSystemFlag';
import { getConfirmInstruction } from '@/services/manualAssist/assistTarget';

/** With less room than this beside the status, the status takes a line of its own. */
const MIN_TEXT_WIDTH = 100;
const AUTO_TIME_ON: Status = { tone: 'warning', icon: 'alert', label: 'Still on' };
const AUTO_TIME_OFF: Status = { tone: 'success', icon: 'check-circle', label: 'Off' };

interface StepProps {
  stepNumber: number;
  status?: Status;
  children: ReactNode;
}

function Step({ stepNumber, status, children }: StepProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View accessible style={styles.step}>
      <Avatar.Text
        label={String(stepNumber)}
        size={26}
        maxFontSizeMultiplier={1}
        color={colors.onPrimaryContainer}
        labelStyle={styles.stepNumber}
        style={{ backgroundColor: colors.primaryContainer }}
      />
      <Text
        variant="bodyLarge"
        style={[styles.stepText, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        {children}
      </Text>
      {status && <StatusChip {...status} />}
    </View>
  );
}

export function AssistSteps(): ReactElement {
  const isAutoTimeEnabled = useSystemFlag('isAutoTimeEnabled');
  const resetsSeconds = useSetting('resetsSeconds');
  const { target, reading, formatInSystemZone } = useAssistTarget(MINUTE_MS);
  const { timeText, dateText } = formatInSystemZone(target.epochMs);
  // The time picker keeps the date that the phone has at the moment of OK.
  const confirmationDeviceEpochMs =
    reading.deviceEpochMs + (resetsSeconds ? target.remainingMs : 0);
  const isDateWrong = formatInSystemZone(confirmationDeviceEpochMs).dateText !== dateText;
  // Android's time picker discards the entered time on a date as early as 1970.
  const isDateStepFirst = Math.abs(reading.referenceEpochMs - reading.deviceEpochMs) > DAY_MS;
  const timeStepNumber = isDateStepFirst ? 3 : 2;
  const dateStep = (
    <Step stepNumber={isDateStepFirst ? 2 : 4}>
      Set the date to <Text style={styles.value}>{dateText}</Text>
    </Step>
  );

  return (
    <SurfaceCard style={styles.card}>
      <Step stepNumber={1} status={isAutoTimeEnabled ? AUTO_TIME_ON : AUTO_TIME_OFF}>
        Turn off automatic time
      </Step>
      {isDateStepFirst && dateStep}
      <Step stepNumber={timeStepNumber}>
        Enter <Text style={styles.value}>{timeText}</Text>
        {resetsSeconds && ' and wait'}
      </Step>
      <Step stepNumber={timeStepNumber + 1}>{getConfirmInstruction(resetsSeconds)}</Step>
      {isDateWrong && !isDateStepFirst && dateStep}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  stepNumber: { fontFamily: FONT_FAMILY.bold, lineHeight: 26 },
  stepText: { flexGrow: 1, flexShrink: 1, fontSize: 15 },
  value: { fontFamily: FONT_FAMILY.bold },
});
