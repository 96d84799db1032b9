import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { SkillCode } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { DownloadBoundary } from '@/components/feedback/DownloadBoundary';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { RecordList } from '@/components/lists/RecordList';
import { SKILLS } from '@/constants/skills';
import { usePaidFeature } from '@/hooks/billing/usePaidFeature';
import { useRecordCountText } from '@/hooks/data/useRecordCountText';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { LoggedSkill } from '@/lib/skills/skillLog';
import { selectSkillHistory } from '@/store/skills/selectors';

import { SkillActionSheet } from './SkillActionSheet';
import { SkillHistoryRow } from './SkillHistoryRow';

type SkillHistoryScreenProps = StaticScreenProps<{ skillCode?: SkillCode } | undefined>;

/** Open to free users too, so that entries stay visible and deletable after a plan expires. */
export function SkillHistoryScreen({ route }: SkillHistoryScreenProps): ReactElement {
  const skillCode = route.params?.skillCode;
  const navigation = useNavigation();
  const openPaidFeature = usePaidFeature();
  const skills = useAppSelector((state) => selectSkillHistory(state, skillCode));
  const entryCountText = useRecordCountText(skills.length, 'entry', 'entries');
  const [selectedSkill, setSelectedSkill] = useState<LoggedSkill | null>(null);

  function openForm(entryId?: string): void {
    openPaidFeature(() => navigation.navigate('SkillForm', { entryId, skillCode }));
  }

  return (
    <Screen
      title={skillCode ? SKILLS[skillCode].label : 'Skill history'}
      subtitle={skills.length > 0 ? entryCountText : undefined}
      leading="back"
      tint="calls"
      layout="fixed"
      footer={<Button label="Log a skill" icon="add" onPress={() => openForm()} />}
    >
      {skills.length > 0 ? (
        <RecordList
          data={skills}
          renderItem={({ item }) => <SkillHistoryRow skill={item} onPress={setSelectedSkill} />}
        />
      ) : (
        <DownloadBoundary label="Loading your skills">
          <Centered>
            <EmptyState
              icon="time-outline"
              title="Nothing logged yet"
              message="Add interventions to a call, or log a skill from the lab or a clinical."
            />
          </Centered>
        </DownloadBoundary>
      )}
      <SkillActionSheet skill={selectedSkill} onEdit={openForm} onClose={() => setSelectedSkill(null)} />
    </Screen>
  );
}
