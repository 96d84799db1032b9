import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Banner } from '@/components/feedback/Banner';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { Heading } from '@/components/Heading';
import { Screen } from '@/components/layout/Screen';
import { useIsPro } from '@/hooks/billing/useIsPro';

import { AccountDeletionSheet } from './AccountDeletionSheet';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';

export function AccountDeletionScreen(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title="Delete account"
      leading="back"
      tint="danger"
      footer={
        <ButtonRow isEven>
          <Button label="Export first" variant="secondary" onPress={() => navigation.navigate('Export')} />
          <Button label="Continue" variant="tonal" color="danger" onPress={() => setIsConfirming(true)} />
        </ButtonRow>
      }
    >
      <Heading title="This can't be undone" description="Export first to keep your logbook." />
      <ConnectionBanner message="Deleting your account needs a connection." />
      {isPro && (
        <Banner
          icon="card"
          color="warning"
          title="This doesn't cancel Tailboard Pro"
          message="Cancel it in your app store, or it will keep renewing."
        />
      )}
      <SettingsGroup title="Deleted">
        <SettingsRow
          icon="phone-portrait"
          title="Right away"
          subtitle="Your logbook and drafts on this phone. Every device is signed out."
        />
        <SettingsRow
          icon="server"
          title="Within 30 days"
          subtitle="Your profile, calls, check-ins, journal, shifts, skills and conversations on the server"
        />
      </SettingsGroup>
      <SettingsGroup title="Kept" color="textSecondary">
        <SettingsRow
          icon="chatbubbles"
          title="Calls you shared"
          subtitle="Your name becomes “Deleted user”"
        />
        <SettingsRow
          icon="people"
          title="Communities you run"
          subtitle="The longest-standing member takes over"
        />
        <SettingsRow
          icon="copy"
          title="Copies on your other phones"
          subtitle="Encrypted and closed. Erase them from each phone's sign-in screen."
        />
      </SettingsGroup>
      {isConfirming && <AccountDeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
