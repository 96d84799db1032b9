import { type ReactElement, useState } from 'react';

import { isOfflineError } from '@/api/errors';
import { useListCommunitiesQuery } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/feedback/Banner';
import { QueryStatusRow } from '@/components/feedback/QueryStatusRow';
import { RecipientField } from '@/components/forms/RecipientField';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { OptionSheet } from '@/components/sheets/OptionSheet';

import type { ShareForm } from './useShareForm';

type CommunityPickerProps = { form: ShareForm };

export function CommunityPicker({ form }: CommunityPickerProps): ReactElement {
  const { community, communities = [] } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (communities.length === 0) {
    return <MissingCommunityNotice />;
  }
  return (
    <>
      <RecipientField
        label="Posting to"
        name={community?.name ?? 'Choose a community'}
        avatar={
          community ? (
            <Avatar id={community.id} name={community.name} shape="square" />
          ) : (
            <IconTile icon="people" />
          )
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionSheet
        isVisible={isPickerOpen}
        title="Post to"
        options={communities.map(({ id, name }) => ({ value: id, label: name }))}
        value={community?.id ?? ''}
        onChange={form.selectCommunity}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

/** Renders nothing while offline, which the screen's own banner explains. */
function MissingCommunityNotice(): ReactElement | null {
  const query = useListCommunitiesQuery();

  if (query.data) {
    return (
      <Banner
        icon="people"
        color="crew"
        title="You're not in a community yet"
        message="Join your crew, class or agency with their code, or create one. Then you can post this call."
      />
    );
  }
  if (isOfflineError(query.error)) {
    return null;
  }
  return (
    <Card isCompact>
      <QueryStatusRow query={query} subject="communities" />
    </Card>
  );
}
