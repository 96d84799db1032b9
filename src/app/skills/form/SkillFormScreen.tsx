import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import type { SkillCategory, SkillCode } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Tile } from '@/components/controls/Tile';
import { Banner } from '@/components/feedback/Banner';
import { FormExitGuard } from '@/components/forms/FormExitGuard';
import { PastTimeField } from '@/components/forms/PastTimeField';
import { TileGrid } from '@/components/forms/TileGrid';
import { Heading } from '@/components/Heading';
import { Screen } from '@/components/layout/Screen';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatCount } from '@/lib/text/formatCount';
import { selectSkillEntryById } from '@/store/records/selectors';
import { selectRecordSyncStatus } from '@/store/sync/selectors';

import { SkillField } from './SkillField';
import { useSkillForm } from './useSkillForm';

/** skillCode preselects a skill, and category selects the shortcuts. */
type SkillFormScreenProps = StaticScreenProps<
  { entryId?: string; skillCode?: SkillCode; category?: SkillCategory } | undefined
>;

export function SkillFormScreen({ route }: SkillFormScreenProps): ReactElement {
  const navigation = useNavigation();
  const entry = useAppSelector((state) => selectSkillEntryById(state, route.params?.entryId));
  const { form, entryId, savedCount, isComplete, saveAndClose, saveAndContinue } = useSkillForm(
    entry,
    route.params?.skillCode,
  );
  const syncStatus = useAppSelector((state) => selectRecordSyncStatus(state, 'skill_entries', entryId));
  const { control, formState, handleSubmit } = form;

  return (
    <Screen
      title={entry ? 'Edit skill' : 'Log a skill'}
      subtitle={savedCount > 0 ? `${formatCount(savedCount, 'skill')} saved` : undefined}
      leading="close"
      tint="calls"
      footer={
        <ButtonRow>
          {!entry && (
            <Button label="Save, add another" variant="secondary" onPress={handleSubmit(saveAndContinue)} />
          )}
          {savedCount > 0 && !formState.isDirty ? (
            <Button label="Done" onPress={navigation.goBack} />
          ) : (
            <Button label="Save" isLoading={formState.isSubmitting} onPress={handleSubmit(saveAndClose)} />
          )}
        </ButtonRow>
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
      <Heading title="What did you do?" description="Skills on your calls already count." />
      <Controller
        control={control}
        name="draft"
        render={({ field, fieldState }) => (
          <SkillField
            entryId={entryId}
            category={route.params?.category}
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
      <FormExitGuard isDirty={formState.isDirty} isComplete={isComplete} />
    </Screen>
  );
}
