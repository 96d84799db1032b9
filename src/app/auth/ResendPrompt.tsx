import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useResendCodeMutation } from '@/api/generated';
import { useToast } from '@/hooks/useToast';

import { LinkPrompt } from './LinkPrompt';

type ResendPromptProps = { challengeId: string; onSent?: () => void };

export function ResendPrompt({ challengeId, onSent }: ResendPromptProps): ReactElement {
  const showToast = useToast();
  const [resendCode, { isLoading }] = useResendCodeMutation();

  async function requestNewCode(): Promise<void> {
    if (isLoading) {
      return;
    }
    try {
      await resendCode({ codeResend: { challenge_id: challengeId } }).unwrap();
      showToast('New code sent');
      onSent?.();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <LinkPrompt
      prompt="Nothing there?"
      label={isLoading ? 'Sending…' : 'Send a new code'}
      onPress={requestNewCode}
    />
  );
}
