import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SkillCategory } from '@/api/generated';
import { LockedSection } from '@/components/billing/LockedSection';
import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SKILL_CATEGORY_SHORT_LABELS } from '@/constants/skills';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsPro } from '@/hooks/useIsPro';
import { useToday } from '@/hooks/useNow';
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
