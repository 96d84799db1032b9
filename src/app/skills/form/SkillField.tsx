import type { ReactElement } from 'react';

import type { SkillCategory, SkillCode } from '@/api/generated';
import { SkillResultFields } from '@/components/calls/SkillResultFields';
import { Chip } from '@/components/controls/Chip';
import { PickerField } from '@/components/forms/PickerField';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { SKILL_CODES, SKILLS } from '@/constants/skills';
import { useAppSelector } from '@/hooks/useAppSelector';
import { createSkillEntryDraft, type SkillEntryDraft } from '@/lib/calls/skillEntryDraft';
import { selectShortcutSkillCodes } from '@/store/skills/selectors';

type SkillFieldProps = {
  entryId: string;
  category: SkillCategory | undefined;
  value: SkillEntryDraft | null;
  error?: string;
  onChange: (draft: SkillEntryDraft) => void;
};

const SKILL_OPTIONS = SKILL_CODES.map((code) => ({ value: code, label: SKILLS[code].label })).sort(
  (first, second) => first.label.localeCompare(second.label),
);

/** Sets the skill and, for a skill that tracks them, its attempts and success. */
export function SkillField({ entryId, category, value, error, onChange }: SkillFieldProps): ReactElement {
  const shortcutCodes = useAppSelector((state) => selectShortcutSkillCodes(state, category));
  const selectedCode = value?.skill_code ?? null;

  function selectSkill(code: SkillCode): void {
    if (code !== selectedCode) {
      onChange(createSkillEntryDraft(entryId, code));
    }
  }

  return (
    <>
      <PickerField
        label="Skill"
        placeholder="Choose a skill"
        options={SKILL_OPTIONS}
        value={selectedCode}
        error={error}
        onChange={selectSkill}
      />
      <Row isWrapping>
        {shortcutCodes.map((code) => (
          <Chip
            key={code}
            role="radio"
            size="small"
            label={SKILLS[code].label}
            isSelected={code === selectedCode}
            onPress={() => selectSkill(code)}
          />
        ))}
      </Row>
      {value && SKILLS[value.skill_code].tracksSuccess && (
        <Card isCompact>
          <SkillResultFields entry={value} onChange={onChange} />
        </Card>
      )}
    </>
  );
}
