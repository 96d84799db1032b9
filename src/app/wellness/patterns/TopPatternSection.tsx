import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { PATTERN_CONDITIONS } from '@/constants/patterns';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { describeMissingData } from '@/lib/wellness/describeFindings';
import { selectPatternReport } from '@/store/wellness/selectors';

import { PatternMeans } from './PatternMeans';

export function TopPatternSection(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { patterns, inconclusiveConditions } = useAppSelector((state) => selectPatternReport(state, today));
  const [topPattern] = patterns;

  function openPatterns(): void {
    navigation.navigate('Patterns');
  }

  if (!topPattern) {
    return (
      <Section icon="analytics" title="Patterns" isCompact>
        <ListRow
          title="No clear pattern yet"
          subtitle={describeMissingData(inconclusiveConditions)}
          onPress={openPatterns}
        />
      </Section>
    );
  }
  const label = `1 of ${patterns.length} · See all`;
  return (
    <Section
      icon={PATTERN_CONDITIONS[topPattern.condition].icon}
      title="Pattern"
      action={{ label, 'aria-label': `${label} patterns`, onPress: openPatterns }}
    >
      <PatternMeans pattern={topPattern} />
    </Section>
  );
}
