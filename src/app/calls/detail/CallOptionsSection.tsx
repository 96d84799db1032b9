import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Call } from '@/api/generated';
import { DividedList } from '@/components/DividedList';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useLocalWrite } from '@/hooks/useLocalWrite';
import { saveRecord } from '@/store/records/thunks';

import { DeleteCallSheet } from '../DeleteCallSheet';

type CallOptionsSectionProps = { call: Call };

export function CallOptionsSection({ call }: CallOptionsSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runWrite } = useLocalWrite();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function changeCall(changes: Partial<Call>): void {
    void runWrite(() => dispatch(saveRecord('calls', { ...call, ...changes })));
  }

  return (
    <Section isCompact>
      <DividedList>
        <SwitchRow
          title="Hide from Home"
          subtitle="It stays in My calls and in your totals."
          value={call.is_hidden_from_home}
          onChange={(isHidden) => changeCall({ is_hidden_from_home: isHidden })}
        />
        <ListRow
          title="Delete call"
          titleColor="danger"
          trailing={<Icon name="trash-outline" color="danger" />}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </DividedList>
      {isConfirmingDelete && (
        <DeleteCallSheet
          call={call}
          onClose={() => setIsConfirmingDelete(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Section>
  );
}
