import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';

import { Bubble, type BubbleProps } from './Bubble';

type MessageBubbleProps = Omit<BubbleProps, 'children'> & { text: string };

export function MessageBubble({ text, ...bubbleProps }: MessageBubbleProps): ReactElement {
  return (
    <Bubble {...bubbleProps}>
      {/* Text selection would consume the long press. */}
      <AppText selectable={!bubbleProps.onLongPress}>{text}</AppText>
    </Bubble>
  );
}
