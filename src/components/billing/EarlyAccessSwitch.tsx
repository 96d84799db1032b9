import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useHasEarlyAccess } from '@/hooks/useHasEarlyAccess';
import { usePaidFeature } from '@/hooks/usePaidFeature';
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
