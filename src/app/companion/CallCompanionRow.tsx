import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { usePaidFeature } from '@/hooks/billing/usePaidFeature';

type CallCompanionRowProps = { callId: string };

export function CallCompanionRow({ callId }: CallCompanionRowProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const openPaidFeature = usePaidFeature();

  return (
    <ListRow
      title="Talk it through"
      subtitle="With your AI companion"
      leading={<IconTile icon="sparkles" color="accent" />}
      trailing={isPro ? undefined : <Badge label="Pro" color="accent" />}
      onPress={() => openPaidFeature(() => navigation.navigate('Companion', { callId }))}
    />
  );
}
