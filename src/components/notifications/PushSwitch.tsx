import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { preferencesChanged, selectPreferences } from '@/store/preferences/slice';
import { selectHasPushRegistrationFailed } from '@/store/push/slice';

const ROW_PROPS = { title: 'Message alerts', leading: <IconTile icon="notifications" /> };

export function PushSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const { isPushEnabled } = useAppSelector(selectPreferences);
  const hasRegistrationFailed = useAppSelector(selectHasPushRegistrationFailed);

  if (hasRegistrationFailed) {
    return <ListRow {...ROW_PROPS} subtitle="New messages show on the Crew tab." value="Not available" />;
  }
  return (
    <SwitchRow
      {...ROW_PROPS}
      subtitle="For chat and peer support. They never show a name or a message."
      value={isPushEnabled}
      onChange={(isEnabled) => dispatch(preferencesChanged({ isPushEnabled: isEnabled }))}
    />
  );
}
