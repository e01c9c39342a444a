import type { ReactElement } from 'react';

import { ActionButton } from '@/components/forms/ActionButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function SetManuallyButton({ isOutlined }: { isOutlined?: boolean }): ReactElement {
  const navigation = useAppNavigation();

  return (
    <ActionButton
      variant={isOutlined ? 'outlined' : 'filled'}
      label="Set manually"
      onPress={() => navigation.navigate('ManualAssist')}
    />
  );
}
