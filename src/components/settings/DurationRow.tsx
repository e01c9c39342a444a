import type { ReactElement, ReactNode } from 'react';

import { DialogRow } from '@/components/lists/DialogRow';
import { InputDialog } from '@/components/modals/InputDialog';
import type { IconName } from '@/constants/icons';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSetting } from '@/hooks/useSetting';
import { DURATION_INPUTS, type DurationSettingKey } from '@/models/durationInputs';
import { formatExactDuration } from '@/utils/formatDuration';

interface DurationRowProps {
  settingKey: DurationSettingKey;
  icon: IconName;
  title: string;
  subtitle: string;
  unitLabel: string;
  /** In the unit that `unitLabel` names. */
  presetCounts: number[];
  formatValue?(durationMs: number): string;
  renderDetails?(storedValue: number | undefined): ReactNode;
}

export function DurationRow({
  settingKey,
  icon,
  unitLabel,
  presetCounts,
  formatValue = formatExactDuration,
  ...dialogProps
}: DurationRowProps): ReactElement {
  const { inputUnitMs, storedUnitMs, rangeText, schema } = DURATION_INPUTS[settingKey];
  const durationMs = useSetting(settingKey) * storedUnitMs;
  const saveSettings = useSaveSettings();
  const presets = presetCounts.map((count) => ({
    label: formatExactDuration(count * inputUnitMs),
    text: String(count),
  }));

  return (
    <DialogRow
      icon={icon}
      title={dialogProps.title}
      value={formatValue(durationMs)}
      renderDialog={(closeDialog) => (
        <InputDialog
          {...dialogProps}
          label={unitLabel}
          hint={`Allowed: ${rangeText}`}
          keyboardType="decimal-pad"
          initialText={String(durationMs / inputUnitMs)}
          presets={presets}
          schema={schema}
          onSave={(value) => saveSettings({ [settingKey]: value })}
          onDismiss={closeDialog}
        />
      )}
    />
  );
}
