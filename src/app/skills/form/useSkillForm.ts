import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { SkillCode, SkillEntry } from '@/api/generated';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useToast } from '@/hooks/useToast';
import { createSkillEntryDraft } from '@/lib/calls/skillEntryDraft';
import {
  type SkillFormRecord,
  skillFormSchema,
  type SkillFormValues,
  toSkillFormValues,
} from '@/lib/skills/schemas';
import { saveRecord } from '@/store/records/thunks';
import { selectIsLastEntrySimulated } from '@/store/skills/selectors';

type SkillForm = {
  form: UseFormReturn<SkillFormValues, unknown, SkillFormRecord>;
  entryId: string;
  /** The number of entries that saveAndContinue has saved. */
  savedCount: number;
  isComplete: boolean;
  saveAndClose: (record: SkillFormRecord) => Promise<void>;
  /** Starts another entry with the setting and the time of record. */
  saveAndContinue: (record: SkillFormRecord) => Promise<void>;
};

/** Edits entry, or creates an entry (of initialSkillCode, if given) when entry is undefined. */
export function useSkillForm(
  entry: SkillEntry | undefined,
  initialSkillCode: SkillCode | undefined,
): SkillForm {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runWrite } = useLocalWrite();
  const isLastEntrySimulated = useAppSelector(selectIsLastEntrySimulated);
  const [savedCount, setSavedCount] = useState(0);
  const [isComplete, setIsComplete] = useState(false);
  const [entryId, setEntryId] = useState(() => entry?.id ?? randomUUID());
  const [defaultValues] = useState<SkillFormValues>(() => {
    const draft = initialSkillCode ? createSkillEntryDraft(entryId, initialSkillCode) : null;
    return entry
      ? toSkillFormValues(entry)
      : { draft, is_simulated: isLastEntrySimulated, performed_at: new Date().toISOString() };
  });
  const form = useForm({ resolver: zodResolver(skillFormSchema), defaultValues });

  function saveEntry(record: SkillFormRecord): Promise<boolean> {
    return runWrite(async () => {
      await dispatch(saveRecord('skill_entries', record));
      showToast('Skill saved');
    });
  }

  async function saveAndClose(record: SkillFormRecord): Promise<void> {
    if (await saveEntry(record)) {
      setIsComplete(true);
    }
  }

  async function saveAndContinue(record: SkillFormRecord): Promise<void> {
    if (await saveEntry(record)) {
      setSavedCount(savedCount + 1);
      setEntryId(randomUUID());
      // The skill is cleared, so that a double tap cannot log it twice.
      form.reset({ draft: null, is_simulated: record.is_simulated, performed_at: record.performed_at });
    }
  }

  return { form, entryId, savedCount, isComplete, saveAndClose, saveAndContinue };
}
