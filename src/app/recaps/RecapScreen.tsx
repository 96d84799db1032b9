import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { isNotFoundError } from '@/api/errors';
import { useGetRecapQuery } from '@/api/generated';
import { LockedSection } from '@/components/billing/LockedSection';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';
import { formatRecapWeek } from '@/lib/recaps/formatting';

import { DeleteRecapSheet } from './DeleteRecapSheet';
import { RecapSections } from './RecapSections';

export function RecapScreen({ route }: StaticScreenProps<{ recapId: string }>): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const query = useGetRecapQuery(route.params, { skip: !isPro, refetchOnMountOrArgChange: true });
  const refresh = useQueryRefresh(query);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function renderContent(): ReactElement {
    if (!isPro) {
      return <LockedSection feature="recap" />;
    }
    if (isNotFoundError(query.error)) {
      return (
        <Centered>
          <EmptyState
            icon="newspaper-outline"
            title="This recap was deleted"
            message="Go back to see your other weeks."
          />
        </Centered>
      );
    }
    return (
      <QueryBoundary query={query} subject="your recap">
        {(recap) => <RecapSections recap={recap} onDeletePress={() => setIsConfirmingDelete(true)} />}
      </QueryBoundary>
    );
  }

  return (
    <Screen
      title="Weekly recap"
      subtitle={query.data && formatRecapWeek(query.data.week_start)}
      leading="back"
      tint="accent"
      layout="sections"
      refresh={isPro ? refresh : undefined}
    >
      {renderContent()}
      {isConfirmingDelete && query.data && (
        <DeleteRecapSheet
          recap={query.data}
          onClose={() => setIsConfirmingDelete(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
