import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SkillCategory } from '@/api/generated';
import { LockedSection } from '@/components/billing/LockedSection';
import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { SKILL_CATEGORY_SHORT_LABELS } from '@/constants/skills';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { type DayRange, formatDayRange } from '@/lib/calls/dayRanges';
import { selectCategorySkills } from '@/store/skills/selectors';

import { SkillSummaryRow } from './SkillSummaryRow';
import { SkillTotalsRow } from './SkillTotalsRow';

type SkillCategoryScreenProps = StaticScreenProps<{ category: SkillCategory; range: DayRange | null }>;

export function SkillCategoryScreen({ route }: SkillCategoryScreenProps): ReactElement {
  const { category, range } = route.params;
  const navigation = useNavigation();
  const isPro = useIsPro();
  const today = useToday();
  const summaries = useAppSelector((state) => selectCategorySkills(state, range, category));

  return (
    <Screen
      title={SKILL_CATEGORY_SHORT_LABELS[category]}
      subtitle={formatDayRange(range, today)}
      leading="back"
      tint="calls"
      layout="sections"
      footer={
        isPro && (
          <Button
            label="Log a skill"
            icon="add"
            onPress={() => navigation.navigate('SkillForm', { category })}
          />
        )
      }
    >
      {isPro ? (
        <>
          <Section>
            <SkillTotalsRow summaries={summaries} />
          </Section>
          <Section isCompact>
            <DividedList>
              {summaries.map((summary) => (
                <SkillSummaryRow key={summary.code} summary={summary} />
              ))}
            </DividedList>
          </Section>
        </>
      ) : (
        <LockedSection feature="skills" />
      )}
    </Screen>
  );
}
