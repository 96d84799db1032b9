import { type ReactElement, useState } from 'react';

import { Heading } from '@/components/Heading';
import { useAppSelector } from '@/hooks/useAppSelector';
import { listSkillGroups } from '@/lib/calls/shortcuts';
import { selectCalls } from '@/store/records/selectors';

import type { WizardProps } from '../useWizard';
import { SkillChips } from './SkillChips';

export function InterventionsStep({ wizard }: WizardProps): ReactElement {
  const calls = useAppSelector(selectCalls);
  // Computed once, so that a sync does not move a chip during a tap.
  const [skillGroups] = useState(() => listSkillGroups(calls));

  return (
    <>
      <Heading title="What did you do?" />
      {skillGroups.map((group) => (
        <SkillChips
          key={group.label}
          group={group}
          entries={wizard.draft.fields.skill_entries}
          onChange={(entries) => wizard.changeFields({ skill_entries: entries })}
        />
      ))}
    </>
  );
}
