import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Card } from '@/components/layout/Card';
import { SharePayloadView } from '@/components/sharing/SharePayloadView';
import { Sheet } from '@/components/sheets/Sheet';
import { buildSharePayload } from '@/lib/sharing/buildSharePayload';

import { DisclosureList } from './DisclosureList';

type DisclosureSheetProps = { call: Call | undefined; isVisible: boolean; onClose: () => void };

export function DisclosureSheet({ call, isVisible, onClose }: DisclosureSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="What it sees"
      description="Nothing is sent until you ask."
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <DisclosureList />
      {call && (
        <>
          <FieldLabel>From this call</FieldLabel>
          <Card>
            <SharePayloadView payload={buildSharePayload(call)} />
          </Card>
        </>
      )}
    </Sheet>
  );
}
