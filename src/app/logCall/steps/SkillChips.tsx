import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import type { SkillCode } from '@/api/generated';
import { SkillResultFields } from '@/components/calls/SkillResultFields';
import { Chip } from '@/components/controls/Chip';
import { Field } from '@/components/forms/Field';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { DividedList } from '@/components/lists/DividedList';
import { SKILLS } from '@/constants/skills';
import type { SkillGroup } from '@/lib/calls/shortcuts';
import { createSkillEntryDraft, type SkillEntryDraft } from '@/lib/calls/skillEntryDraft';

type SkillChipsProps = {
  group: SkillGroup;
  /** All entries of the call, including those of other groups. */
  entries: readonly SkillEntryDraft[];
  onChange: (entries: SkillEntryDraft[]) => void;
};

export function SkillChips({ group, entries, onChange }: SkillChipsProps): ReactElement {
  const selectedCodes = entries.map((entry) => entry.skill_code);
  const trackedEntries = entries.filter(
    ({ skill_code }) => group.skillCodes.includes(skill_code) && SKILLS[skill_code].tracksSuccess,
  );

  function toggleSkill(code: SkillCode): void {
    onChange(
      selectedCodes.includes(code)
        ? entries.filter((entry) => entry.skill_code !== code)
        : [...entries, createSkillEntryDraft(randomUUID(), code)],
    );
  }

  function changeEntry(changedEntry: SkillEntryDraft): void {
    onChange(entries.map((entry) => (entry.id === changedEntry.id ? changedEntry : entry)));
  }

  return (
    <Field label={group.label}>
      <Row isWrapping>
        {group.skillCodes.map((code) => (
          <Chip
            key={code}
            role="checkbox"
            label={SKILLS[code].label}
            icon={selectedCodes.includes(code) ? 'checkmark-circle' : 'add'}
            isSelected={selectedCodes.includes(code)}
            onPress={() => toggleSkill(code)}
          />
        ))}
      </Row>
      {trackedEntries.length > 0 && (
        <Card isCompact>
          <DividedList>
            {trackedEntries.map((entry) => (
              <SkillResultFields key={entry.id} entry={entry} onChange={changeEntry} />
            ))}
          </DividedList>
        </Card>
      )}
    </Field>
  );
}
