import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Section } from '@/components/layout/Section';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatTimeZone, isSameTimeZone } from '@/lib/dates/timeZones';
import { getDeviceTimeZone } from '@/services/timeZone';
import { selectIsOffline } from '@/store/connectivity/slice';
import { preferencesChanged, selectPreferences } from '@/store/preferences/slice';
import { saveProfile } from '@/store/profile/thunks';
import { selectUser } from '@/store/session/selectors';

/** Offers to copy the device's time zone to the profile, until the user accepts or declines that zone. */
export function TimeZoneOffer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const isOffline = useAppSelector(selectIsOffline);
  const { declinedTimeZone } = useAppSelector(selectPreferences);
  const { isWriting, runWrite } = useServerWrite();
  const deviceTimeZone = getDeviceTimeZone();

  if (!user || isOffline || deviceTimeZone === declinedTimeZone || isSameTimeZone(user.tz, deviceTimeZone)) {
    return null;
  }
  return (
    <Section icon="globe" title="New time zone?">
      <AppText variant="callout" color="textSecondary">
        This phone is on {formatTimeZone(deviceTimeZone)}. Your weekly recap follows {formatTimeZone(user.tz)}
        .
      </AppText>
      <ButtonRow isEven>
        <Button
          label="Keep"
          aria-label="Keep my time zone"
          variant="secondary"
          size="medium"
          onPress={() => dispatch(preferencesChanged({ declinedTimeZone: deviceTimeZone }))}
        />
        <Button
          label="Update"
          aria-label="Update my time zone"
          variant="tonal"
          size="medium"
          isLoading={isWriting}
          onPress={() => runWrite(() => dispatch(saveProfile({ tz: deviceTimeZone })))}
        />
      </ButtonRow>
    </Section>
  );
}
