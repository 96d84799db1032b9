import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';

type ChannelNoticeProps = { children: string };

export function ChannelNotice({ children }: ChannelNoticeProps): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {children}
    </AppText>
  );
}
