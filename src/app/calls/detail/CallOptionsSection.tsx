import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Call } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useLocalWrite } from '@/hooks/data/useLocalWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { changeCall } from '@/store/calls/thunks';

import { DeleteCallSheet } from '../DeleteCallSheet';

type CallOptionsSectionProps = { call: Call };

export function CallOptionsSection({ call }: CallOptionsSectionProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runWrite } = useLocalWrite();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function setIsHidden(isHidden: boolean): void {
    void runWrite(() => dispatch(changeCall(call, { is_hidden_from_home: isHidden })));
  }

  return (
    <Section isCompact>
      <DividedList>
        <SwitchRow
          title="Hide from Home"
          subtitle="It stays in My calls and in your totals."
          value={call.is_hidden_from_home}
          onChange={setIsHidden}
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
