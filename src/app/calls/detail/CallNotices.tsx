import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { Inset } from '@/components/layout/Inset';
import { useAppSelector } from '@/hooks/useAppSelector';
import { describeRejection } from '@/lib/calls/describeRejection';
import { selectHasCallDraft } from '@/store/callDrafts/slice';
import { selectRecordErrors } from '@/store/sync/selectors';

type CallNoticesProps = { callId: string };

export function CallNotices({ callId }: CallNoticesProps): ReactElement {
  const navigation = useNavigation();
  const fieldErrors = useAppSelector((state) => selectRecordErrors(state, 'calls', callId));
  const hasEditDraft = useAppSelector((state) => selectHasCallDraft(state, callId));

  function editCall(): void {
    navigation.navigate('LogCall', { draftId: callId });
  }

  return (
    <>
      {fieldErrors && (
        <Inset>
          <Banner
            icon="alert-circle"
            color="danger"
            title="This call couldn't be backed up"
            message={describeRejection(Object.keys(fieldErrors))}
            action={{ label: 'Fix it', onPress: editCall }}
          />
        </Inset>
      )}
      {hasEditDraft && (
        <Inset>
          <Banner
            icon="create-outline"
            color="calls"
            title="You have an unsaved edit"
            action={{ label: 'Resume', onPress: editCall }}
          />
        </Inset>
      )}
    </>
  );
}
