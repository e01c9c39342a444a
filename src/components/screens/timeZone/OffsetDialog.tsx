import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { InputDialog } from '@/components/modals/InputDialog';
import { MINUTE_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';
import { utcOffsetTextSchema } from '@/models/UtcOffset';
import { NO_VALUE } from '@/utils/formatDuration';
import { formatAtOffset, formatUtcOffset, getTimePattern } from '@/utils/formatTime';

function formatInputText(offsetMin: number): string {
  return formatUtcOffset(offsetMin).replace('UTC', '');
}

const PRESETS = [-300, 0, 330].map(formatInputText).map((text) => ({ label: text, text }));

interface OffsetDialogProps {
  initialOffsetMin: number;
  onDismiss(): void;
}

export function OffsetDialog({ initialOffsetMin, onDismiss }: OffsetDialogProps): ReactElement {
  const saveSettings = useSaveSettings();
  const clock24 = useSetting('clock24');
  const { referenceEpochMs } = useClockReading(MINUTE_MS);

  function formatPreview(offsetMin: number | undefined): string {
    return offsetMin === undefined
      ? NO_VALUE
      : formatAtOffset(referenceEpochMs, offsetMin, getTimePattern(clock24));
  }

  return (
    <InputDialog
      title="Custom offset"
      subtitle="Hours ahead of or behind UTC."
      label="Offset from UTC"
      hint="For example +5:45, −3 or 9.5"
      // No Android number pad has both signs and a colon. This keyboard does, with a row of digits.
      keyboardType="visible-password"
      initialText={formatInputText(initialOffsetMin)}
      presets={PRESETS}
      schema={utcOffsetTextSchema}
      renderDetails={(offsetMin) => (
        <Text variant="titleMedium">Time at this offset: {formatPreview(offsetMin)}</Text>
      )}
      onSave={(tzOffsetMin) => saveSettings({ tzMode: 'offset', tzOffsetMin })}
      onDismiss={onDismiss}
    />
  );
}
