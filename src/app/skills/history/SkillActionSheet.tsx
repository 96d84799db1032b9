import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { SKILLS } from '@/constants/skills';
import { useToday } from '@/hooks/dates/useNow';
import { describeLoggedSkill } from '@/lib/skills/formatting';
import type { LoggedSkill } from '@/lib/skills/skillLog';

import { DeleteSkillSheet } from './DeleteSkillSheet';

type SkillActionSheetProps = {
  /** Null hides the sheet. */
  skill: LoggedSkill | null;
  onEdit: (entryId: string) => void;
  onClose: () => void;
};

export function SkillActionSheet({ skill, onEdit, onClose }: SkillActionSheetProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [skillToDelete, setSkillToDelete] = useState<LoggedSkill | null>(null);

  function getEditAction({ id, call }: LoggedSkill): SheetAction {
    return call
      ? {
          label: 'Open the call to edit',
          icon: 'pulse',
          onPress: () => navigation.navigate('CallDetail', { callId: call.id }),
        }
      : { label: 'Edit entry', icon: 'create-outline', onPress: () => onEdit(id) };
  }

  return (
    <>
      {skill && (
        <ActionSheet
          isVisible
          title={SKILLS[skill.entry.skill_code].label}
          description={describeLoggedSkill(skill, today)}
          actions={[
            getEditAction(skill),
            {
              label: 'Delete entry',
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setSkillToDelete(skill),
            },
          ]}
          onClose={onClose}
        />
      )}
      {skillToDelete && <DeleteSkillSheet skill={skillToDelete} onClose={() => setSkillToDelete(null)} />}
    </>
  );
}
