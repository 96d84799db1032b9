import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { SKILLS } from '@/constants/skills';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { describeSkillUsage } from '@/lib/skills/formatting';
import { selectSuggestedSkills } from '@/store/skills/selectors';

export function SuggestionsSection(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const suggestions = useAppSelector(selectSuggestedSkills);

  return (
    <Section color="accent" icon="compass" title="Consider next" detail="Your least used" isCompact>
      <DividedList>
        {suggestions.map((summary) => (
          <ListRow
            key={summary.code}
            title={SKILLS[summary.code].label}
            subtitle={describeSkillUsage(summary, today)}
            onPress={() => navigation.navigate('SkillForm', { skillCode: summary.code })}
          />
        ))}
      </DividedList>
    </Section>
  );
}
