import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

type LiveTextProps = ComponentProps<typeof AppText> & { children: string | undefined };

/** Screen readers speak each change of this text. Text ignores aria-live on iOS and Android. */
export function LiveText(props: LiveTextProps): ReactElement {
  const text = props.children;
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);

  return <AppText {...props} />;
}
