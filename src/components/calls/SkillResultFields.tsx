import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Stepper } from '@/components/controls/Stepper';
import { Row } from '@/components/layout/Row';
import { ListRow } from '@/components/lists/ListRow';
import { ATTEMPT_COUNT_LIMITS } from '@/constants/limits';
import { SKILLS } from '@/constants/skills';
import { SPACING } from '@/constants/spacing';
import type { SkillEntryDraft } from '@/lib/calls/skillEntryDraft';
import { formatCount } from '@/lib/text/formatCount';

type SkillResultFieldsProps = { entry: SkillEntryDraft; onChange: (entry: SkillEntryDraft) => void };

const RESULTS = [
  { success: true, label: 'Successful' },
  { success: false, label: 'Unsuccessful' },
];

/** Edits attempt_count and success of a skill that tracks them. */
export function SkillResultFields({ entry, onChange }: SkillResultFieldsProps): ReactElement {
  const skillLabel = SKILLS[entry.skill_code].label;
  const attemptCount = entry.attempt_count ?? ATTEMPT_COUNT_LIMITS.min;

  return (
    <View style={styles.fields}>
      <ListRow
        title={skillLabel}
        subtitle={formatCount(attemptCount, 'attempt')}
        trailing={
          <Stepper
            label={`${skillLabel} attempts`}
            canDecrement={attemptCount > ATTEMPT_COUNT_LIMITS.min}
            canIncrement={attemptCount < ATTEMPT_COUNT_LIMITS.max}
            onDecrement={() => onChange({ ...entry, attempt_count: attemptCount - 1 })}
            onIncrement={() => onChange({ ...entry, attempt_count: attemptCount + 1 })}
          />
        }
      />
      <Row isWrapping>
        {RESULTS.map(({ success, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            aria-label={`${skillLabel}: ${label}`}
            isSelected={entry.success === success}
            onPress={() => onChange({ ...entry, success: entry.success === success ? null : success })}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: SPACING.md },
});
