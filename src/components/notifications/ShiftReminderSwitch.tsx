import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsShiftReminderEnabled } from '@/store/notifications/selectors';
import { requestNotificationPermission } from '@/store/notifications/thunks';
import { preferencesChanged } from '@/store/preferences/slice';

import { NotificationsOffBanner } from './NotificationsOffBanner';

export function ShiftReminderSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsShiftReminderEnabled);

  async function handleChange(isShiftReminderEnabled: boolean): Promise<void> {
    dispatch(preferencesChanged({ isShiftReminderEnabled }));
    if (isShiftReminderEnabled) {
      await dispatch(requestNotificationPermission());
    }
  }

  return (
    <>
      <SwitchRow
        title="End-of-shift reminder"
        subtitle="A silent nudge to check in"
        leading={<IconTile icon="alarm" />}
        value={isEnabled}
        onChange={handleChange}
      />
      {isEnabled && <NotificationsOffBanner />}
    </>
  );
}
