import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { CODE_LIFETIME_MINUTES } from '@/lib/auth/codes';

type CodeSentMessageProps = { introduction: string; email: string };

/** Must be nested in a text element. */
export function CodeSentMessage({ introduction, email }: CodeSentMessageProps): ReactElement {
  return (
    <>
      {introduction}{' '}
      <AppText weight="bold" color="text">
        {email}
      </AppText>
      . It works for {CODE_LIFETIME_MINUTES} minutes.
    </>
  );
}
