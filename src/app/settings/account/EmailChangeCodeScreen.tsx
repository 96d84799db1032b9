import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCompleteEmailChangeMutation } from '@/api/generated';
import { CodeEntryForm } from '@/app/auth/CodeEntryForm';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import { updateUser } from '@/store/session/thunks';

type EmailChangeCodeScreenProps = StaticScreenProps<{ challengeId: string; email: string }>;

export function EmailChangeCodeScreen({ route }: EmailChangeCodeScreenProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [completeEmailChange] = useCompleteEmailChangeMutation();

  async function changeEmail(code: string): Promise<void> {
    const emailChange = { challenge_id: route.params.challengeId, code };
    await dispatch(updateUser(await completeEmailChange({ emailChange }).unwrap()));
    showToast('Email changed');
    navigation.navigate('Settings', undefined, { pop: true });
  }

  return <CodeEntryForm {...route.params} submitLabel="Change email" onSubmit={changeEmail} />;
}
