import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useVerifyCodeMutation } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { completeSignIn } from '@/store/session/thunks';

import { CodeEntryForm } from './CodeEntryForm';
import { getDeviceName } from './getDeviceName';

type CodeEntryScreenProps = StaticScreenProps<{
  challengeId: string;
  email: string;
  isRegistration?: boolean;
}>;

export function CodeEntryScreen({ route }: CodeEntryScreenProps): ReactElement {
  const { challengeId, email, isRegistration } = route.params;
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();

  async function signIn(code: string): Promise<void> {
    const session = await verifyCode({
      codeVerification: { challenge_id: challengeId, code, device_name: getDeviceName() },
    }).unwrap();
    await dispatch(completeSignIn(session));
  }

  return (
    <CodeEntryForm
      challengeId={challengeId}
      email={email}
      submitLabel={isRegistration ? 'Create account' : 'Sign in'}
      onSubmit={signIn}
    />
  );
}
