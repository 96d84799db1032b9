import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/lists/SwitchRow';
import { ANONYMOUS_NAME } from '@/constants/support';
import { useAppSelector } from '@/hooks/useAppSelector';
import { getDisplayName } from '@/lib/communities/formatting';
import { selectUser } from '@/store/session/selectors';

type AnonymitySwitchProps = { isAnonymous: boolean; onChange: (isAnonymous: boolean) => void };

export function AnonymitySwitch({ isAnonymous, onChange }: AnonymitySwitchProps): ReactElement {
  const user = useAppSelector(selectUser);

  return (
    <SwitchRow
      title="Stay anonymous"
      subtitle={
        isAnonymous
          ? `They will see “${ANONYMOUS_NAME}”`
          : `They will see “${getDisplayName(user)}” and your role`
      }
      value={isAnonymous}
      onChange={onChange}
    />
  );
}
