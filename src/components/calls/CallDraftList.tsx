import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '@/components/AppText';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SPACING } from '@/constants/spacing';
import { WIZARD_STEP_LABELS } from '@/constants/wizardSteps';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { CallDraft } from '@/lib/calls/callDraft';
import { formatDraftTitle } from '@/lib/calls/summarizeDraft';
import { selectCallDrafts } from '@/store/callDrafts/slice';

import { DiscardDraftSheet } from './DiscardDraftSheet';

function getRowKey(draft: CallDraft): string {
  return [draft.id, draft.step, formatDraftTitle(draft)].join();
}

/** Prevents a render of this list on each keystroke in the wizard. */
function haveSameRows(drafts: readonly CallDraft[], otherDrafts: readonly CallDraft[]): boolean {
  return shallowEqual(drafts.map(getRowKey), otherDrafts.map(getRowKey));
}

/** Renders nothing without a draft. */
export function CallDraftList(): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useAppSelector(selectCallDrafts, haveSameRows);
  const [draftToDiscard, setDraftToDiscard] = useState<CallDraft | null>(null);

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section color="calls" isCompact>
      <DividedList>
        {drafts.map((draft) => (
          <Row key={draft.id} gap="xxs" style={styles.row}>
            <View style={styles.draft}>
              <ListRow
                title={formatDraftTitle(draft)}
                subtitle={`Stopped at ${WIZARD_STEP_LABELS[draft.step]}`}
                leading={<Icon name="create-outline" size={22} color="calls" />}
                trailing={
                  <AppText variant="sectionTitle" color="primary">
                    Resume
                  </AppText>
                }
                onPress={() => navigation.navigate('LogCall', { draftId: draft.id })}
              />
            </View>
            <IconButton
              icon="trash-outline"
              iconSize={19}
              label={`Discard ${formatDraftTitle(draft)}`}
              onPress={() => setDraftToDiscard(draft)}
            />
          </Row>
        ))}
      </DividedList>
      {draftToDiscard && <DiscardDraftSheet draft={draftToDiscard} onClose={() => setDraftToDiscard(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  draft: { flex: 1 },
});
