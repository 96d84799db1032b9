import { api, type AvailabilityInput } from '@/api/generated';

import type { AppThunk } from '../types';

/** Updates the cached inbox first, so that its switch does not revert. Rejects with a RequestError. */
export function updateAvailability(availabilityInput: AvailabilityInput): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const patch = dispatch(
      api.util.updateQueryData('getSupportInbox', undefined, (inbox) => {
        inbox.is_paused = availabilityInput.is_paused;
      }),
    );
    try {
      await dispatch(
        api.endpoints.updateAvailability.initiate({ availabilityInput }, { track: false }),
      ).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}
