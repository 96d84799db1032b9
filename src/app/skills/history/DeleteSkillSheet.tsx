import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { SKILLS } from '@/constants/skills';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useDayAndTime } from '@/hooks/dates/useDayAndTime';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import type { LoggedSkill } from '@/lib/skills/skillLog';
import { deleteLoggedSkill } from '@/store/skills/thunks';

type DeleteSkillSheetProps = { skill: LoggedSkill; onClose: () => void };

export function DeleteSkillSheet({ skill, onClose }: DeleteSkillSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isWriting, runWrite } = useLocalWrite();
  const dayAndTime = useDayAndTime(skill.performedAt);
  const effect = skill.call
    ? 'removed from its call. The rest of the call stays'
    : 'deleted from all your devices';

  async function deleteAndClose(): Promise<void> {
    await dispatch(deleteLoggedSkill(skill));
    showToast('Entry deleted');
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible
      title="Delete this entry?"
      message={`${SKILLS[skill.entry.skill_code].label} (${dayAndTime}) will be ${effect}. This can't be undone.`}
      confirmLabel="Delete"
      isLoading={isWriting}
      onConfirm={() => runWrite(deleteAndClose, "Couldn't delete the entry. Try again.")}
      onClose={onClose}
    />
  );
}
