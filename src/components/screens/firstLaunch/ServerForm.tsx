import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/forms/ActionButton';
import { RadioCardGroup, type RadioOption } from '@/components/forms/RadioCardGroup';
import { TextField } from '@/components/forms/TextField';
import { SectionLabel } from '@/components/layouts/SectionLabel';
import { SERVER_FIELD_PROPS, SERVER_PRESETS } from '@/constants/servers';
import { useTextForm } from '@/hooks/useTextForm';
import { DEFAULT_SETTINGS, settingsSchema } from '@/models/Settings';

const CUSTOM_SERVER = 'custom';

const SERVER_OPTIONS: RadioOption<string>[] = [
  ...SERVER_PRESETS.map(({ name, server }) => ({
    value: server,
    title: name,
    description: server,
  })),
  { value: CUSTOM_SERVER, title: 'Another server', description: 'Host name or IP address' },
];

interface ServerFormProps {
  canSubmit: boolean;
  onSubmit(server: string): void;
}

export function ServerForm({ canSubmit, onSubmit }: ServerFormProps): ReactElement {
  const [selectedOption, setSelectedOption] = useState(DEFAULT_SETTINGS.server);
  const { control, handleSubmit } = useTextForm(settingsSchema.shape.server, '');
  const isCustom = selectedOption === CUSTOM_SERVER;
  const submitCustomServer = handleSubmit(({ text: server }) => canSubmit && onSubmit(server));

  return (
    <>
      <View style={styles.options}>
        <SectionLabel role="heading">Time server</SectionLabel>
        <RadioCardGroup
          options={SERVER_OPTIONS}
          value={selectedOption}
          onChange={setSelectedOption}
        />
        {isCustom && (
          <TextField
            {...SERVER_FIELD_PROPS}
            autoFocus
            control={control}
            onSubmit={submitCustomServer}
          />
        )}
      </View>
      <ActionButton
        label="Continue"
        isDisabled={!canSubmit}
        onPress={isCustom ? submitCustomServer : () => onSubmit(selectedOption)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
