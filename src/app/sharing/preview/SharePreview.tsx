import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Call } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ConnectionBanner } from '@/components/ConnectionBanner';
import { FieldLabel } from '@/components/FieldLabel';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useScrollToFlags } from '@/hooks/useScrollToFlags';
import { getRecognitionWarning } from '@/lib/sharing/getRecognitionWarning';
import { describeOmissions } from '@/lib/sharing/omittedFields';
import { selectUser } from '@/store/session/selectors';

import { CommunityPicker } from './CommunityPicker';
import { OmittedFieldChips } from './OmittedFieldChips';
import { ShareFooter } from './ShareFooter';
import { useShareForm } from './useShareForm';
import { PostContent } from '../PostContent';

type SharePreviewProps = { call: Call };

export function SharePreview({ call }: SharePreviewProps): ReactElement {
  const author = useAppSelector(selectUser);
  const form = useShareForm(call);
  const scrollRef = useScrollToFlags(form.comment.review);
  const recognitionWarning = getRecognitionWarning(call);

  return (
    <Screen
      title="Share preview"
      leading="close"
      tint="crew"
      scrollRef={scrollRef}
      footer={<ShareFooter form={form} />}
    >
      <FlagReviewCard review={form.comment.review} />
      <ConnectionBanner message="Posting needs a connection. Your comment stays on this phone until then." />
      <CommunityPicker form={form} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 88 },
});
