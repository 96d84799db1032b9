import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ReviewedSaveButtons } from '@/components/scanner/ReviewedSaveButtons';

import type { ShareForm } from './useShareForm';

type ShareFooterProps = { form: ShareForm };

export function ShareFooter({ form }: ShareFooterProps): ReactElement {
  const navigation = useNavigation();

  if (form.communities?.length === 0) {
    return (
      <ButtonRow isEven>
        <Button label="Create" variant="secondary" onPress={() => navigation.navigate('CreateCommunity')} />
        <Button label="Join by code" onPress={() => navigation.navigate('JoinCommunity')} />
      </ButtonRow>
    );
  }
  if (form.isShared) {
    return <Button label="View post" onPress={form.submitForm} />;
  }
  return <ReviewedSaveButtons {...form.comment.buttonProps} label="Post" onPress={form.submitForm} />;
}
