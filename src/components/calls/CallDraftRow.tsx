import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { ListRow } from '@/components/lists/ListRow';
import { SPACING } from '@/constants/spacing';
import { WIZARD_STEP_LABELS } from '@/constants/wizardSteps';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { CallDraft } from '@/lib/calls/callDraft';
import { joinDetails } from '@/lib/calls/formatting';
import { formatDraftTitle } from '@/lib/calls/summarizeDraft';

type CallDraftRowProps = { draft: CallDraft; onDiscard: () => void };

export function CallDraftRow({ draft, onDiscard }: CallDraftRowProps): ReactElement {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const dayAndTime = useDayAndTime(draft.fields.occurred_at);
  const title = formatDraftTitle(draft);

  return (
    <Row gap="xxs" style={styles.row}>
      <View style={styles.draft}>
        <ListRow
          title={title}
          subtitle={joinDetails([dayAndTime, WIZARD_STEP_LABELS[draft.step]])}
          leading={!isNarrowWindow && <Icon name="create-outline" size={22} color="calls" />}
          trailing={
            <AppText variant="sectionTitle" color="primary">
              Resume
            </AppText>
          }
          onPress={() => navigation.navigate('LogCall', { draftId: draft.id })}
        />
      </View>
      <IconButton icon="trash-outline" iconSize={19} label={`Discard ${title}`} onPress={onDiscard} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  draft: { flex: 1 },
});
