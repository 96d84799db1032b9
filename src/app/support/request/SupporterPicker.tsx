import { type ReactElement, useState } from 'react';

import { type PublicProfile, useListSupportersQuery } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Field } from '@/components/forms/Field';
import { RecipientField } from '@/components/forms/RecipientField';
import { IconTile } from '@/components/IconTile';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { getDisplayName } from '@/lib/communities/formatting';
import { describeRouting } from '@/lib/support/formatting';

import { NoSupportersBanner } from '../NoSupportersBanner';

type SupporterPickerProps = {
  /** Null sends the request to every supporter. */
  supporter: PublicProfile | null;
  onChange: (supporter: PublicProfile | null) => void;
};

const LABEL = 'Sending to';

function getRecipientName(supporter: PublicProfile | null): string {
  return supporter ? getDisplayName(supporter) : 'Any supporter';
}

/** A picked supporter who pauses stays selected, so that the audience never widens without the user's choice. */
export function SupporterPicker({ supporter, onChange }: SupporterPickerProps): ReactElement {
  const { data: supporters } = useListSupportersQuery(undefined, { refetchOnMountOrArgChange: true });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = getRecipientName(supporter);

  return (
    <>
      {supporters?.length === 0 && <NoSupportersBanner />}
      <Field label={LABEL} isLabelHidden hint={describeRouting(supporter)}>
        <RecipientField
          label={LABEL}
          name={name}
          avatar={
            supporter ? <Avatar id={supporter.id} name={name} /> : <IconTile icon="heart" shape="circle" />
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </Field>
      <OptionSheet
        isVisible={isPickerOpen}
        title="Send to"
        options={[null, ...(supporters ?? [])].map((option) => ({
          value: option?.id,
          label: getRecipientName(option),
        }))}
        value={supporter?.id}
        onChange={(supporterId) => onChange(supporters?.find(({ id }) => id === supporterId) ?? null)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
