import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useAppSelector } from '@/hooks/useAppSelector';
import { describeEntitlement } from '@/lib/billing/entitlement';
import { selectEntitlement } from '@/store/billing/slice';

import { EarlyAccessSwitch } from './EarlyAccessSwitch';

export function SubscriptionSection(): ReactElement {
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  const isPro = useIsPro();

  return (
    <Card isCompact>
      <DividedList>
        <ListRow
          title="Tailboard Pro"
          subtitle={describeEntitlement(entitlement, isPro)}
          leading={<IconTile icon="ribbon" color="accent" />}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          title="Companion history"
          subtitle="Free to read and delete"
          leading={<IconTile icon="sparkles" color="accent" />}
          onPress={() => navigation.navigate('CompanionHistory')}
        />
        <EarlyAccessSwitch />
      </DividedList>
    </Card>
  );
}
