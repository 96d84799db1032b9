import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { FlagReviewCard } from '@/components/scanner/FlagReviewCard';
import { useScrollToFlags } from '@/hooks/drafts/useScrollToFlags';

import { CommunityPicker } from './CommunityPicker';
import { FormerCommunityPost } from './FormerCommunityPost';
import { ShareFields } from './ShareFields';
import { ShareFooter } from './ShareFooter';
import { useShareForm } from './useShareForm';

type SharePreviewProps = { call: Call; initialCommunityId: string | undefined };

export function SharePreview({ call, initialCommunityId }: SharePreviewProps): ReactElement {
  const form = useShareForm(call, initialCommunityId);
  const scrollRef = useScrollToFlags(form.comment.review);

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
      {form.formerShares.map((share) => (
        <FormerCommunityPost key={share.shared_call_id} share={share} />
      ))}
      <CommunityPicker form={form} />
      {form.isShared ? (
        <Centered>
          <EmptyState
            icon="checkmark-circle-outline"
            title="Already shared here"
            message="To change it, withdraw it and share again."
          />
        </Centered>
      ) : (
        <ShareFields call={call} form={form} />
      )}
    </Screen>
  );
}
