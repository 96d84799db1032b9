import { type ReactElement, useState } from 'react';

import type { SupportRequest } from '@/api/generated';
import { IconButton } from '@/components/controls/IconButton';
import { ReportSheet, type ReportTarget } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { getPeerName } from '@/lib/support/formatting';

import type { EndAction } from './EndRequestSheet';

type ThreadMenuProps = {
  request: SupportRequest;
  title: string;
  onSelectAction: (action: EndAction) => void;
};

export function ThreadMenu({ request, title, onSelectAction }: ThreadMenuProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const reportTarget: ReportTarget = {
    channel_id: request.id,
    content_type: 'support_thread',
    content_id: request.id,
  };
  const peerName = getPeerName(request);
  const actions: SheetAction[] = [];

  if (request.state === 'open') {
    actions.push({
      label: 'Cancel request',
      icon: 'close-circle-outline',
      onPress: () => onSelectAction('cancel'),
    });
  }
  if (request.state === 'accepted') {
    actions.push({
      label: 'Close conversation',
      icon: 'checkmark-circle-outline',
      onPress: () => onSelectAction('close'),
    });
  }
  if (peerName !== null) {
    actions.push({ label: 'Report conversation', icon: 'flag-outline', onPress: () => setIsReporting(true) });
  }
  if (request.state === 'accepted') {
    actions.push({
      label: `Block ${peerName}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => onSelectAction('block'),
    });
  }
  if (request.is_requester) {
    actions.push({
      label: 'Delete request',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onSelectAction('delete'),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        iconSize={20}
        label="Conversation options"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={title}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <ReportSheet
        target={isReporting ? reportTarget : null}
        isSupportThread
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
