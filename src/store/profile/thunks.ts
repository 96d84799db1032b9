import { api, type ProfileUpdate } from '@/api/generated';
import { isSameTimeZone } from '@/lib/dates/timeZones';
import { getDeviceTimeZone } from '@/services/timeZone';

import { preferencesChanged } from '../preferences/slice';
import { updateUser } from '../session/thunks';
import type { AppThunk } from '../types';

/** Saving a time zone other than the device's declines the device's. Rejects with a RequestError. */
export function saveProfile(profileUpdate: ProfileUpdate): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const user = await dispatch(
      api.endpoints.updateProfile.initiate({ profileUpdate }, { track: false }),
    ).unwrap();
    const deviceTimeZone = getDeviceTimeZone();
    dispatch(
      preferencesChanged({
        declinedTimeZone: isSameTimeZone(user.tz, deviceTimeZone) ? null : deviceTimeZone,
      }),
    );
    await dispatch(updateUser(user));
  };
}
