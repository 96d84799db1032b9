import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { SKILLS } from '@/constants/skills';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToday } from '@/hooks/useNow';
import { joinDetails } from '@/lib/calls/formatting';
import { describeLastPerformed, describeSkillCounts } from '@/lib/skills/formatting';
import type { SkillSummary } from '@/lib/skills/skillSummaries';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import { selectLastPerformedAt } from '@/store/skills/selectors';

type SkillSummaryRowProps = { summary: SkillSummary };

export function SkillSummaryRow({ summary }: SkillSummaryRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { code, count } = summary;
  // The last entry can lie outside the period that summary covers.
  const lastPerformedAt = useAppSelector((state) => selectLastPerformedAt(state, code));
  const lines = [...describeSkillCounts(summary), describeLastPerformed(lastPerformedAt, today)];

  return (
    <ListRow
      title={SKILLS[code].label}
      subtitle={lines.join('\n')}
      aria-label={joinDetails([SKILLS[code].label, formatCount(count, 'time'), ...lines])}
      trailing={
        <Row gap="xs">
          <AppText variant="subheading" color={count === 0 ? 'textSecondary' : 'calls'}>
            {formatNumber(count)}
          </AppText>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
      }
      onPress={() => navigation.navigate('SkillHistory', { skillCode: code })}
    />
  );
}
