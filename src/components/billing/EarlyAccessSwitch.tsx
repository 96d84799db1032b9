import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useHasEarlyAccess } from '@/hooks/billing/useHasEarlyAccess';
import { usePaidFeature } from '@/hooks/billing/usePaidFeature';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { preferencesChanged } from '@/store/preferences/slice';

export function EarlyAccessSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openPaidFeature = usePaidFeature();
  const hasEarlyAccess = useHasEarlyAccess();

  return (
    <DividedList>
      <SwitchRow
        title="Early access"
        subtitle="Pro's new year view"
        leading={<IconTile icon="flask" color="accent" />}
        value={hasEarlyAccess}
        onChange={(isEarlyAccessEnabled) =>
          openPaidFeature(() => dispatch(preferencesChanged({ isEarlyAccessEnabled })))
        }
      />
      {hasEarlyAccess && (
        <ListRow
          title="Open the year view"
          subtitle="Also in Calls, under Analytics"
          leading={<IconTile icon="calendar" color="accent" />}
          onPress={() => navigation.navigate('YearView')}
        />
      )}
    </DividedList>
  );
}
