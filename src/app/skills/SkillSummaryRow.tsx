import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { ListRow } from '@/components/lists/ListRow';
import { SKILLS } from '@/constants/skills';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { joinDetails } from '@/lib/calls/formatting';
import { describeLastPerformed, listSuccessRates } from '@/lib/skills/formatting';
import type { SkillSummary } from '@/lib/skills/skillSummaries';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import { selectLastPerformedAt } from '@/store/skills/selectors';

import { SuccessRateBar } from './SuccessRateBar';

type SkillSummaryRowProps = { summary: SkillSummary };

export function SkillSummaryRow({ summary }: SkillSummaryRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { code, count } = summary;
  // The last entry can lie outside the period that summary covers.
  const lastPerformedAt = useAppSelector((state) => selectLastPerformedAt(state, code));
  const title = SKILLS[code].label;
  const subtitle = describeLastPerformed(lastPerformedAt, today);
  const rates = listSuccessRates(summary);
  const rateTexts = rates.map(({ label, valueText }) => `${label} ${valueText}`);

  return (
    <Touchable
      aria-label={joinDetails([title, formatCount(count, 'time'), subtitle, ...rateTexts])}
      onPress={() => navigation.navigate('SkillHistory', { skillCode: code })}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Row gap="xs">
            <AppText variant="subheading" color={count === 0 ? 'textSecondary' : 'calls'}>
              {formatNumber(count)}
            </AppText>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </Row>
        }
      />
      {rates.map((rate) => (
        <SuccessRateBar key={rate.label} rate={rate} />
      ))}
    </Touchable>
  );
}
