import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { type Community, type CommunityInput, useUpdateCommunityMutation } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useToast } from '@/hooks/useToast';
import { communitySchema } from '@/lib/communities/schemas';

import { CommunityFields } from '../CommunityFields';

type EditCommunitySheetProps = { community: Community; isVisible: boolean; onClose: () => void };

export function EditCommunitySheet({ community, ...sheetProps }: EditCommunitySheetProps): ReactElement {
  const showToast = useToast();
  const [updateCommunity] = useUpdateCommunityMutation();
  const { isWriting, runWrite } = useServerWrite();
  const form = useForm<CommunityInput>({
    resolver: zodResolver(communitySchema),
    values: { name: community.name, kind: community.kind },
  });

  const submitForm = form.handleSubmit(async (communityInput) => {
    if (await runWrite(() => updateCommunity({ communityId: community.id, communityInput }).unwrap())) {
      sheetProps.onClose();
      showToast('Community saved');
    }
  });

  return (
    <Sheet
      {...sheetProps}
      title="Edit community"
      footer={<Button label="Save" isLoading={isWriting} onPress={submitForm} />}
    >
      <CommunityFields control={form.control} />
    </Sheet>
  );
}
