import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { preferencesChanged, selectPreferences } from '@/store/preferences/slice';
import { selectHasPushRegistrationFailed } from '@/store/push/slice';

const TITLE = 'Message alerts';

export function PushSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const { isPushEnabled } = useAppSelector(selectPreferences);
  const hasRegistrationFailed = useAppSelector(selectHasPushRegistrationFailed);

  if (hasRegistrationFailed) {
    return <ListRow title={TITLE} subtitle="New messages show on the Crew tab." value="Not available" />;
  }
  return (
    <SwitchRow
      title={TITLE}
      subtitle="For chat and peer support. They never show a name or a message."
      value={isPushEnabled}
      onChange={(isEnabled) => dispatch(preferencesChanged({ isPushEnabled: isEnabled }))}
    />
  );
}
