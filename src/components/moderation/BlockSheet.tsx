import type { ReactElement } from 'react';

import type { PublicProfile } from '@/api/generated';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { getDisplayName } from '@/lib/communities/formatting';
import { blockUser } from '@/store/moderation/thunks';

type BlockSheetProps = {
  /** Null hides the sheet. */
  profile: PublicProfile | null;
  onClose: () => void;
  onBlocked?: () => void;
};

export function BlockSheet({ profile, onClose, onBlocked }: BlockSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (profile === null) {
    return null;
  }
  const name = getDisplayName(profile);

  return (
    <ConfirmRequestSheet
      isVisible
      title={`Block ${name}?`}
      message="You won't see what they post in any community. They aren't told, and still see what you post. You can undo this in Settings."
      confirmLabel="Block"
      sendRequest={() => dispatch(blockUser(profile.id))}
      successMessage={`${name} is blocked`}
      onSuccess={onBlocked}
      onClose={onClose}
    />
  );
}
