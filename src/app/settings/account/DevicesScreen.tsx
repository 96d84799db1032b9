import type { ReactElement } from 'react';

import { useListDevicesQuery } from '@/api/generated';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useQueryRefresh } from '@/hooks/useQueryRefresh';

import { DeviceRow } from './DeviceRow';
import { SettingsGroup } from '../SettingsGroup';

export function DevicesScreen(): ReactElement {
  const query = useListDevicesQuery(undefined, { refetchOnMountOrArgChange: true });
  const refresh = useQueryRefresh(query);

  return (
    <Screen title="Devices" leading="back" refresh={refresh}>
      <QueryBoundary query={query} subject="your devices">
        {(devices) => (
          <>
            <ConnectionBanner message="Signing a device out needs a connection." />
            <SettingsGroup footnote="Each one signed in with your password and an emailed code. If you don't recognize one, sign it out and change your password.">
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
