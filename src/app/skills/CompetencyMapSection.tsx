import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { TileGrid } from '@/components/forms/TileGrid';
import { Section } from '@/components/layout/Section';
import { DayRangeSheet } from '@/components/sheets/DayRangeSheet';
import { useDayRange } from '@/hooks/dates/useDayRange';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCategorySummaries } from '@/store/skills/selectors';

import { CategoryTile, HistoryTile } from './CompetencyTiles';

export function CompetencyMapSection(): ReactElement {
  const navigation = useNavigation();
  const { range, rangeLabel, setRange } = useDayRange('Last 12 months');
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const summaries = useAppSelector((state) => selectCategorySummaries(state, range));
  const rankedSummaries = [...summaries].sort((first, second) => second.count - first.count);
  const maxCount = rankedSummaries[0]?.count ?? 0;

  return (
    <Section
      icon="grid"
      title="Competency map"
      action={{
        label: rangeLabel,
        'aria-label': `Period: ${rangeLabel}`,
        color: 'primary',
        variant: 'label',
        onPress: () => setIsChoosingRange(true),
      }}
    >
      <TileGrid label="Skill categories" isLabelHidden columnCount={3}>
        {rankedSummaries.map(({ category, count }) => (
          <CategoryTile
            key={category}
            category={category}
            count={count}
            maxCount={maxCount}
            onPress={() => navigation.navigate('SkillCategory', { category, range })}
          />
        ))}
        <HistoryTile onPress={() => navigation.navigate('SkillHistory')} />
      </TileGrid>
      {maxCount === 0 && (
        <AppText variant="caption" color="textSecondary">
          No skills in this period. Add interventions to a call, or log a skill below.
        </AppText>
      )}
      {isChoosingRange && (
        <DayRangeSheet value={range} onChange={setRange} onClose={() => setIsChoosingRange(false)} />
      )}
    </Section>
  );
}
