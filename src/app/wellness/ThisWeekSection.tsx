import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { StatTile } from '@/components/StatTile';
import { useNow } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatNumber } from '@/lib/text/formatCount';
import { selectWeekSummary } from '@/store/wellness/selectors';

/** Home's summary of the current week. Renders nothing until the week has a figure. */
export function ThisWeekSection(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const summary = useAppSelector((state) => selectWeekSummary(state, now));

  if (!summary) {
    return null;
  }
  const { callCount, workedHours, meanSleepHours } = summary;
  return (
    <Section
      color="wellness"
      icon="leaf"
      title="This week"
      action={{ label: 'See trends', onPress: () => navigation.navigate('Tabs', { screen: 'Wellness' }) }}
    >
      <Row>
        <StatTile value={callCount} label={callCount === 1 ? 'Call' : 'Calls'} />
        <StatTile value={`${Math.round(workedHours)} h`} label="Worked" />
        <StatTile
          value={meanSleepHours === null ? '–' : `${formatNumber(meanSleepHours)} h`}
          label="Avg. sleep"
        />
      </Row>
    </Section>
  );
}
