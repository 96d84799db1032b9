import type { ReactElement } from 'react';

import { useListDevicesQuery } from '@/api/generated';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';

import { DeviceRow } from './DeviceRow';
import { SettingsGroup } from '../SettingsGroup';

export function DevicesScreen(): ReactElement {
  const query = useListDevicesQuery(undefined, { refetchOnMountOrArgChange: true });
  const refresh = useQueryRefresh(query);

  return (
    <Screen title="Devices" leading="back" refresh={refresh}>
      <QueryBoundary
        query={query}
        subject="your devices"
        offlineMessage="Your device list needs a connection."
      >
        {(devices) => (
          <>
            <ConnectionBanner message="Signing a device out needs a connection." />
            <SettingsGroup footnote="If you don't recognize a device, sign it out and change your password right away.">
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </SettingsGroup>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
