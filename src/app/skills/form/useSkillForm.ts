import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { SkillCode, SkillEntry } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useLocalWrite } from '@/hooks/useLocalWrite';
import { useToast } from '@/hooks/useToast';
import { createSkillEntryDraft } from '@/lib/calls/skillEntryDraft';
import {
  type SkillFormRecord,
  skillFormSchema,
  type SkillFormValues,
  toSkillFormValues,
} from '@/lib/skills/schemas';
import { saveRecord } from '@/store/records/thunks';

type SkillForm = {
  form: UseFormReturn<SkillFormValues, unknown, SkillFormRecord>;
  entryId: string;
  isSaved: boolean;
  submitEntry: (record: SkillFormRecord) => Promise<void>;
};

/** Edits entry, or creates an entry (of initialSkillCode, if given) when entry is undefined. */
export function useSkillForm(
  entry: SkillEntry | undefined,
  initialSkillCode: SkillCode | undefined,
): SkillForm {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runWrite } = useLocalWrite();
  const [isSaved, setIsSaved] = useState(false);
  const [entryId] = useState(() => entry?.id ?? randomUUID());
  const [defaultValues] = useState<SkillFormValues>(() => {
    const draft = initialSkillCode ? createSkillEntryDraft(entryId, initialSkillCode) : null;
    return entry
      ? toSkillFormValues(entry)
      : { draft, is_simulated: false, performed_at: new Date().toISOString() };
  });
  const form = useForm({ resolver: zodResolver(skillFormSchema), defaultValues });

  async function submitEntry(record: SkillFormRecord): Promise<void> {
    if (await runWrite(() => dispatch(saveRecord('skill_entries', record)))) {
      showToast('Skill saved');
      setIsSaved(true);
    }
  }

  return { form, entryId, isSaved, submitEntry };
}
