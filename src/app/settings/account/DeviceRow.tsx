import { type ReactElement, useState } from 'react';

import { type Device, useRevokeDeviceMutation } from '@/api/generated';
import { TextLink } from '@/components/controls/TextLink';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { Tag } from '@/components/Tag';
import { toDayKey } from '@/lib/dates/dayKeys';
import { formatDayWithYear } from '@/lib/dates/formatting';

import { SettingsRow } from '../SettingsRow';

export function DeviceRow({ device }: { device: Device }): ReactElement {
  const [revokeDevice] = useRevokeDeviceMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = device.name ?? 'Unnamed device';

  if (device.is_current) {
    return (
      <SettingsRow
        icon="phone-portrait"
        title={name}
        subtitle={`Signed in ${formatDayWithYear(toDayKey(device.created_at))}`}
        trailing={<Tag label="This phone" />}
      />
    );
  }
  return (
    <>
      <SettingsRow
        icon="phone-portrait"
        color="textSecondary"
        title={name}
        subtitle={`Last used ${formatDayWithYear(toDayKey(device.last_used_at))}`}
        trailing={
          <TextLink
            label="Sign out"
            aria-label={`Sign out ${name}`}
            color="danger"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmRequestSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Sign out ${name}?`}
        message="It stops syncing now, and closes your logbook the next time it has signal. Signing in there again takes your password and a code."
        confirmLabel="Sign out device"
        sendRequest={() => revokeDevice({ deviceId: device.id }).unwrap()}
        successMessage="Device signed out"
      />
    </>
  );
}
