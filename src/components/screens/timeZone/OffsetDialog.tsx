import type { ReactElement } from 'react';

import { InputDialog } from '@/components/modals/InputDialog';
import { UTC_OFFSET_MIN_LIMIT } from '@/constants/limits';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { utcOffsetTextSchema } from '@/models/UtcOffset';
import { formatUtcOffset } from '@/utils/formatTime';

function formatInputText(offsetMin: number): string {
  return formatUtcOffset(offsetMin).replace('UTC', '');
}

const PRESETS = [-300, 0, 330, 480].map(formatInputText).map((text) => ({ label: text, text }));

interface OffsetDialogProps {
  initialOffsetMin: number;
  onDismiss(): void;
}

export function OffsetDialog({ initialOffsetMin, onDismiss }: OffsetDialogProps): ReactElement {
  const saveSettings = useSaveSettings();

  return (
    <InputDialog
      title="Custom offset"
      subtitle="How far ahead of or behind UTC to show the time."
      label="Offset from UTC"
      hint={`From ${UTC_OFFSET_MIN_LIMIT.rangeText}`}
      // No Android number pad has both signs and a colon. This keyboard does, with a row of digits.
      keyboardType="visible-password"
      initialText={formatInputText(initialOffsetMin)}
      presets={PRESETS}
      schema={utcOffsetTextSchema}
      onSave={(tzOffsetMin) => saveSettings({ tzMode: 'offset', tzOffsetMin })}
      onDismiss={onDismiss}
    />
  );
}
