import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Call } from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { CALL_TYPES } from '@/constants/callTypes';

import { DeleteCallSheet } from '../DeleteCallSheet';

/** The sheet is open while selectedCall is not null. */
type CallActionSheetProps = { selectedCall: Call | null; onClose: () => void };

export function CallActionSheet({ selectedCall, onClose }: CallActionSheetProps): ReactElement {
  const navigation = useNavigation();
  const [callToDelete, setCallToDelete] = useState<Call | null>(null);

  function listActions(call: Call): SheetAction[] {
    return [
      {
        label: 'Edit',
        icon: 'create-outline',
        onPress: () => navigation.navigate('LogCall', { draftId: call.id }),
      },
      {
        label: 'Reflect',
        icon: 'book-outline',
        onPress: () => navigation.navigate('Reflection', { callId: call.id }),
      },
      {
        label: 'Share with a community',
        icon: 'people-outline',
        onPress: () => navigation.navigate('SharePreview', { callId: call.id }),
      },
      {
        label: 'Delete call',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setCallToDelete(call),
      },
    ];
  }

  return (
    <>
      {selectedCall && (
        <ActionSheet
          isVisible
          title={CALL_TYPES[selectedCall.dispatch_type].label}
          actions={listActions(selectedCall)}
          onClose={onClose}
        />
      )}
      {callToDelete && <DeleteCallSheet call={callToDelete} onClose={() => setCallToDelete(null)} />}
    </>
  );
}
