import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useVerifyCodeMutation } from '@/api/generated';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectRecoveryToken } from '@/store/session/selectors';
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
  const recoveryToken = useAppSelector((state) => selectRecoveryToken(state, email));
  const [verifyCode] = useVerifyCodeMutation();

  async function signIn(code: string): Promise<void> {
    const session = await verifyCode({
      codeVerification: {
        challenge_id: challengeId,
        code,
        device_name: getDeviceName(),
        recovery_token: recoveryToken,
      },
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
