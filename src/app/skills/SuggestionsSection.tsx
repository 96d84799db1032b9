import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SKILLS } from '@/constants/skills';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToday } from '@/hooks/useNow';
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
