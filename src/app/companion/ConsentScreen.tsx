import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Heading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { consentChanged } from '@/store/companion/slice';

import { DisclosureList } from './DisclosureList';

export function ConsentScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (
    <Screen
      title="Companion"
      leading="back"
      tint="accent"
      footer={
        <ButtonRow>
          <Button label="Not now" variant="secondary" onPress={navigation.goBack} />
          <Button label="I agree" onPress={() => dispatch(consentChanged(true))} />
        </ButtonRow>
      }
    >
      <IconTile icon="sparkles" size={64} />
      <Heading
        size="large"
        title="Silent until you ask"
        description="The companion is an AI that helps you reflect. It can be wrong, and it is not clinical advice, therapy or a crisis line."
      />
      <Card>
        <AppText role="heading" variant="sectionTitle" color="accent">
          What it sees
        </AppText>
        <DisclosureList />
      </Card>
      <AppText variant="caption" color="textSecondary">
        {
          "Conversations are stored on Tailboard's server until you delete them. No other user or agency can read them; the server's operator technically can."
        }
      </AppText>
    </Screen>
  );
}
