import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { SkillCode } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormExitGuard } from '@/components/FormExitGuard';
import { Heading } from '@/components/Heading';
import { PastTimeField } from '@/components/PastTimeField';
import { Screen } from '@/components/Screen';
import { Tile } from '@/components/Tile';
import { TileGrid } from '@/components/TileGrid';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectSkillEntryById } from '@/store/records/selectors';
import { selectRecordSyncStatus } from '@/store/sync/selectors';

import { SkillField } from './SkillField';
import { useSkillForm } from './useSkillForm';

type SkillFormScreenProps = StaticScreenProps<{ entryId?: string; skillCode?: SkillCode } | undefined>;

export function SkillFormScreen({ route }: SkillFormScreenProps): ReactElement {
  const entry = useAppSelector((state) => selectSkillEntryById(state, route.params?.entryId));
  const { form, entryId, isSaved, submitEntry } = useSkillForm(entry, route.params?.skillCode);
  const syncStatus = useAppSelector((state) => selectRecordSyncStatus(state, 'skill_entries', entryId));
  const { control, formState, handleSubmit } = form;

  return (
    <Screen
      title={entry ? 'Edit skill' : 'Log a skill'}
      leading="close"
      tint="calls"
      footer={
        <Button label="Save skill" isLoading={formState.isSubmitting} onPress={handleSubmit(submitEntry)} />
      }
    >
      {syncStatus === 'rejected' && (
        <Banner
          icon="alert-circle"
          color="danger"
          title="This entry couldn't be backed up"
          message="It's saved on this phone. Check its time and attempts, then save it again."
        />
      )}
      <Heading title="What did you do?" description="Interventions on your calls are already counted." />
      <Controller
        control={control}
        name="draft"
        render={({ field, fieldState }) => (
          <SkillField
            entryId={entryId}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="is_simulated"
        render={({ field }) => (
          <TileGrid label="Where" columnCount={2}>
            <Tile
              label="On a patient"
              icon="person-outline"
              isSelected={!field.value}
              onPress={() => field.onChange(false)}
            />
            <Tile
              label="In the lab"
              icon="school-outline"
              isSelected={field.value}
              onPress={() => field.onChange(true)}
            />
          </TileGrid>
        )}
      />
      <Controller
        control={control}
        name="performed_at"
        render={({ field, fieldState }) => (
          <PastTimeField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <FormExitGuard isDirty={formState.isDirty} isComplete={isSaved} />
    </Screen>
  );
}
