import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Call } from '@/api/generated';
import { Banner } from '@/components/feedback/Banner';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { TextField } from '@/components/forms/TextField';
import { Card } from '@/components/layout/Card';
import { useAppSelector } from '@/hooks/useAppSelector';
import { getRecognitionWarning } from '@/lib/sharing/getRecognitionWarning';
import { describeOmissions } from '@/lib/sharing/omittedFields';
import { selectUser } from '@/store/session/selectors';

import { OmittedFieldChips } from './OmittedFieldChips';
import type { ShareForm } from './useShareForm';
import { PostContent } from '../PostContent';

type ShareFieldsProps = { call: Call; form: ShareForm };

export function ShareFields({ call, form }: ShareFieldsProps): ReactElement {
  const author = useAppSelector(selectUser);
  const recognitionWarning = getRecognitionWarning(call);

  return (
    <>
      {recognitionWarning !== null && (
        <Banner
          icon="warning"
          color="warning"
          title="This call could be recognized"
          message={recognitionWarning}
        />
      )}
      <FieldLabel>Exactly what they will see</FieldLabel>
      <Card>
        <PostContent post={{ author, payload: form.payload, comment: '', shared_this_week: true }} />
      </Card>
      <Banner
        icon="shield-checkmark"
        color="wellness"
        title="Left out of this post"
        message={describeOmissions(form.omittedFields)}
      />
      <OmittedFieldChips call={call} omittedFields={form.omittedFields} onToggle={form.toggleField} />
      <TextField
        {...form.comment.fieldProps}
        label="Comment (optional)"
        multiline
        placeholder="What would you like to talk through?"
        style={styles.comment}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 88 },
});
