import { type ReactElement, useState } from 'react';

import { TextLink } from '@/components/controls/TextLink';
import { Card } from '@/components/layout/Card';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectCallById } from '@/store/records/selectors';

import { DisclosureSheet } from './DisclosureSheet';
import { TopicRow } from './TopicRow';

type TopicCardProps = { callId: string | null };

export function TopicCard({ callId }: TopicCardProps): ReactElement {
  const call = useAppSelector((state) => selectCallById(state, callId));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Card isCompact>
      <TopicRow
        callId={callId}
        subtitle="No dates or notes are sent"
        trailing={<TextLink label="What it sees" variant="label" onPress={() => setIsSheetVisible(true)} />}
      />
      <DisclosureSheet call={call} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Card>
  );
}
