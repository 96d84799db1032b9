import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import { Row } from '@/components/layout/Row';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { sendMessage } from '@/store/chat/sending';
import { selectIsSocketConnected } from '@/store/socket/slice';

type SendCrisisResourcesChipProps = { channelId: string };

/** Renders nothing while sending is disabled. */
export function SendCrisisResourcesChip({ channelId }: SendCrisisResourcesChipProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsSocketConnected);
  const { runWrite } = useServerWrite();

  if (!isConnected) {
    return null;
  }
  return (
    <Row>
      <Chip
        label="Send crisis resources"
        icon="help-buoy"
        color="danger"
        size="small"
        onPress={() => runWrite(() => dispatch(sendMessage({ channelId, kind: 'crisis_resources' })))}
      />
    </Row>
  );
}
