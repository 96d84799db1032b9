import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import type { SkillCode } from '@/api/generated';
import { AppRefreshControl } from '@/components/AppRefreshControl';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { SectionDivider } from '@/components/SectionDivider';
import { SKILLS } from '@/constants/skills';
import { useAppSelector } from '@/hooks/useAppSelector';
import { usePaidFeature } from '@/hooks/usePaidFeature';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import type { LoggedSkill } from '@/lib/skills/skillLog';
import { formatCount } from '@/lib/text/formatCount';
import { selectSkillHistory } from '@/store/skills/selectors';

import { SkillActionSheet } from './SkillActionSheet';
import { SkillHistoryRow } from './SkillHistoryRow';

type SkillHistoryScreenProps = StaticScreenProps<{ skillCode?: SkillCode } | undefined>;

/** Open to free users too, so that entries stay visible and deletable after a plan expires. */
export function SkillHistoryScreen({ route }: SkillHistoryScreenProps): ReactElement {
  const skillCode = route.params?.skillCode;
  const navigation = useNavigation();
  const openPaidFeature = usePaidFeature();
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const skills = useAppSelector((state) => selectSkillHistory(state, skillCode));
  const [selectedSkill, setSelectedSkill] = useState<LoggedSkill | null>(null);

  function openForm(entryId?: string): void {
    openPaidFeature(() => navigation.navigate('SkillForm', { entryId, skillCode }));
  }

  return (
    <Screen
      title={skillCode ? SKILLS[skillCode].label : 'Skill history'}
      subtitle={formatCount(skills.length, 'entry', 'entries')}
      leading="back"
      tint="calls"
      layout="fixed"
      footer={<Button label="Log a skill" icon="add" onPress={() => openForm()} />}
    >
      <FlashList
        data={skills}
        renderItem={({ item }) => <SkillHistoryRow skill={item} onPress={setSelectedSkill} />}
        keyExtractor={(skill) => skill.id}
        ItemSeparatorComponent={SectionDivider}
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title="Nothing logged yet"
            message="Add interventions to a call, or log a skill from the lab or a clinical."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<AppRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      />
      <SkillActionSheet skill={selectedSkill} onEdit={openForm} onClose={() => setSelectedSkill(null)} />
    </Screen>
  );
}
