import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { ValueRow } from '@/components/lists/ValueRow';
import { MINUTE_MS } from '@/constants/time';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useClockReading } from '@/hooks/useClockReading';
import { formatAge } from '@/utils/formatDuration';
import { formatZoneName } from '@/utils/formatZone';

const SOURCE_NAMES = { gps: 'GPS', network: 'network location' };

export function LastLocationRow(): ReactElement {
  const { tzResolution } = useServices().repositories;
  const showSnackbar = useSnackbar();
  const { record } = useStore(tzResolution);
  const { referenceEpochMs } = useClockReading(MINUTE_MS);

  useEffect(() => {
    tzResolution.loadRecord().catch(() => showSnackbar('Could not read your last location.'));
  }, [showSnackbar, tzResolution]);

  return (
    <ValueRow
      icon="crosshairs-gps"
      title="Last located"
      description={
        record
          ? `${formatZoneName(record.zone)} time, by ${SOURCE_NAMES[record.source]}`
          : undefined
      }
      value={record ? formatAge(referenceEpochMs - record.at) : 'Not yet'}
    />
  );
}
