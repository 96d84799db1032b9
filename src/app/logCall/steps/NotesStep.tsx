import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { Heading } from '@/components/Heading';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';

import type { WizardProps } from '../useWizard';

export function NotesStep({ wizard }: WizardProps): ReactElement {
  const { notes } = wizard.draft.fields;

  return (
    <>
      <Heading title="Anything to remember?" description="For you, not for the chart." />
      <TextField
        label="Call notes"
        isLabelHidden
        multiline
        placeholder="What stood out, what worked, what you want to look up"
        hint="Leave out names, addresses and exact ages. This phone checks for them before you save."
        characterLimit={MAX_TEXT_LENGTHS.notes}
        value={notes.text}
        onChangeText={(text) => wizard.changeFields({ notes: { ...notes, text } })}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 200 },
});
