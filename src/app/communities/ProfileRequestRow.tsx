import type { ReactElement } from 'react';

import type { PublicProfile } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useToast } from '@/hooks/useToast';
import { getDisplayName } from '@/lib/communities/formatting';

import { ProfileRow } from './ProfileRow';

type ProfileRequestRowProps = {
  profile: PublicProfile;
  buttonLabel: string;
  /** Rejects with a RequestError. */
  sendRequest: () => Promise<unknown>;
  successMessage: string;
};

/** A person, and a button for a request that needs no confirmation. */
export function ProfileRequestRow({
  profile,
  buttonLabel,
  sendRequest,
  successMessage,
}: ProfileRequestRowProps): ReactElement {
  const showToast = useToast();
  const { isWriting, runWrite } = useServerWrite();

  async function handlePress(): Promise<void> {
    if (await runWrite(sendRequest)) {
      showToast(successMessage);
    }
  }

  return (
    <ProfileRow
      profile={profile}
      trailing={
        <Button
          label={buttonLabel}
          aria-label={`${buttonLabel} ${getDisplayName(profile)}`}
          variant="secondary"
          size="medium"
          isLoading={isWriting}
          onPress={handlePress}
        />
      }
    />
  );
}
