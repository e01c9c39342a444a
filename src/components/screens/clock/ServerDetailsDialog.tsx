import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { ActionButton } from '@/components/forms/ActionButton';
import { SecondaryText } from '@/components/layouts/SecondaryText';
import { DetailGrid } from '@/components/lists/DetailGrid';
import { AppDialog } from '@/components/modals/AppDialog';
import { MINUTE_MS } from '@/constants/time';
import { useClockReading } from '@/hooks/useClockReading';
import { useSetting } from '@/hooks/useSetting';
import type { ServerInfo } from '@/models/ServerInfo';
import { describeServerInfo } from '@/utils/describeServerInfo';
import { formatAge } from '@/utils/formatDuration';

interface ServerDetailsDialogProps {
  serverInfo: ServerInfo | null;
  onDismiss(): void;
}

export function ServerDetailsDialog({
  serverInfo,
  onDismiss,
}: ServerDetailsDialogProps): ReactElement {
  const server = useSetting('server');
  const { referenceEpochMs } = useClockReading(MINUTE_MS);

  return (
    <AppDialog
      icon="server-network"
      title="Server details"
      subtitle={
        serverInfo
          ? `Answered ${formatAge(referenceEpochMs - serverInfo.fetchedAt)}`
          : 'No reply yet'
      }
      onDismiss={onDismiss}
      actions={<ActionButton label="Close" onPress={onDismiss} />}
    >
      <Divider bold />
      <DetailGrid
        details={serverInfo ? describeServerInfo(serverInfo) : [{ label: 'Host', value: server }]}
      />
      {!serverInfo && (
        <SecondaryText>
          Sync once to see this server’s address, stratum and precision.
        </SecondaryText>
      )}
    </AppDialog>
  );
}
