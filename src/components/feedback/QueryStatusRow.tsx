import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { TextLink } from '@/components/controls/TextLink';
import { ListRow } from '@/components/lists/ListRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useTint } from '@/hooks/useTint';

import type { QueryStateProps } from './QueryBoundary';

type QueryStatusRowProps = Omit<QueryStateProps<unknown>, 'offlineMessage'>;

/** The loading, offline or error state of a query without data, as one list row. */
export function QueryStatusRow({ query, subject }: QueryStatusRowProps): ReactElement {
  const { colors } = useTheme();
  const tint = useTint();
  const isLoading = query.isFetching || query.error === undefined;
  const title = isLoading ? `Loading ${subject}` : `Couldn't load ${subject}`;

  useAnnouncement(isLoading ? undefined : title);

  if (isLoading) {
    return (
      <View accessible role="progressbar" aria-label={title}>
        <ListRow
          title={title}
          titleColor="textSecondary"
          trailing={<ActivityIndicator aria-hidden color={colors[tint]} />}
        />
      </View>
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={getErrorMessage(query.error)}
      trailing={<TextLink label="Retry" onPress={query.refetch} />}
    />
  );
}
