import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PastTimeField } from '@/components/forms/PastTimeField';
import { TextField } from '@/components/forms/TextField';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { MAX_TEXT_LENGTHS } from '@/constants/limits';
import { RATING_NAMES, type RatingName } from '@/constants/ratings';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';

import { RatingSlider } from './RatingSlider';
import { SleepField } from './SleepField';
import type { CheckInForm } from './useCheckInForm';

type CheckInFieldsProps = { form: CheckInForm; canBackdate: boolean };

const POST_CALL_RATINGS: readonly RatingName[] = ['alertness', 'mood', 'stress', 'energy'];

/** While a flag is unresolved, only the note and its flags are shown, so that both fit in the sheet. */
export function CheckInFields({ form, canBackdate }: CheckInFieldsProps): ReactElement {
  const { values, changeValues } = form;
  const hasFlags = form.review.flags.length > 0;

  return (
    <>
      {!hasFlags && (
        <>
          {(form.isPostCall ? POST_CALL_RATINGS : RATING_NAMES).map((name) => (
            <RatingSlider
              key={name}
              name={name}
              value={values[name]}
              onChange={(value) => changeValues({ [name]: value })}
            />
          ))}
          <SleepField text={form.sleepText} onChangeText={form.changeSleepText} />
        </>
      )}
      <TextField
        label="Check-in note"
        isLabelHidden
        multiline
        placeholder="Add a note (optional)"
        characterLimit={MAX_TEXT_LENGTHS.checkInNote}
        value={form.note}
        onChangeText={form.changeNote}
        style={styles.note}
      />
      <FlagReviewCard review={form.review} />
      {canBackdate && !hasFlags && (
        <PastTimeField
          value={form.createdAt}
          error={form.timeError}
          onChange={(timestamp) => changeValues({ created_at: timestamp })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: MIN_TOUCH_SIZE, maxHeight: 140 },
});
