import { type ReactElement, useState } from 'react';

import type { PublicProfile, SharedCall } from '@/api/generated';
import { BlockSheet } from '@/components/moderation/BlockSheet';
import { ReportSheet, type ReportTarget } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { REPORTED_CONTENT_NOUNS } from '@/constants/communities';
import { getDisplayName } from '@/lib/communities/formatting';
import { describeDeletion, getContentType, type SharedContent } from '@/lib/sharing/sharedContent';

import { DeleteContentSheet } from './DeleteContentSheet';

type ContentMenuProps = {
  post: SharedCall;
  /** post itself or one of its replies. Null hides the menu. */
  content: SharedContent | null;
  canModerate: boolean;
  /** The user has deleted the post or blocked its author. */
  onPostRemoved: () => void;
  onClose: () => void;
};

/** The menu of a post or a reply, and the sheets that it leads to. */
export function ContentMenu({
  post,
  content,
  canModerate,
  onPostRemoved,
  onClose,
}: ContentMenuProps): ReactElement {
  const [contentToDelete, setContentToDelete] = useState<SharedContent | null>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const [profileToBlock, setProfileToBlock] = useState<PublicProfile | null>(null);

  function renderMenu(selectedContent: SharedContent): ReactElement {
    const { id, author, is_own: isOwn } = selectedContent;
    const target = {
      channel_id: post.community_id,
      content_type: getContentType(selectedContent),
      content_id: id,
    };
    const noun = REPORTED_CONTENT_NOUNS[target.content_type];
    const authorName = getDisplayName(author);
    const actions: SheetAction[] = [];

    if (!isOwn) {
      actions.push({ label: `Report ${noun}`, icon: 'flag-outline', onPress: () => setReportTarget(target) });
    }
    if (!isOwn && author) {
      actions.push({
        label: `Block ${authorName}`,
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => setProfileToBlock(author),
      });
    }
    if (isOwn || canModerate) {
      actions.push({
        label: `${describeDeletion(selectedContent).confirmLabel} ${noun}`,
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setContentToDelete(selectedContent),
      });
    }
    return (
      <ActionSheet
        isVisible
        title={isOwn ? `Your ${noun}` : `This ${noun}`}
        description={isOwn ? undefined : `From ${authorName}`}
        actions={actions}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      {content && renderMenu(content)}
      {contentToDelete && (
        <DeleteContentSheet
          sharedCallId={post.id}
          content={contentToDelete}
          onPostRemoved={onPostRemoved}
          onClose={() => setContentToDelete(null)}
        />
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
      <BlockSheet
        profile={profileToBlock}
        onBlocked={profileToBlock?.id === post.author?.id ? onPostRemoved : undefined}
        onClose={() => setProfileToBlock(null)}
      />
    </>
  );
}
