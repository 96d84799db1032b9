import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';
import type { ExpiredAccount } from '@/store/session/expiredAccounts';

export function ExpiredAccountBanner({ account }: { account: ExpiredAccount }): ReactElement {
  const navigation = useNavigation();

  if (account.recoveryToken !== undefined) {
    return (
      <Banner
        icon="refresh"
        color="warning"
        title="The server lost your account"
        message="Your entries are safe on this phone. Create the account again here with the same email, and they back up."
        action={{
          label: 'Create it again',
          onPress: () => navigation.navigate('Register', { email: account.email }),
        }}
      />
    );
  }
  return (
    <Banner
      icon="time-outline"
      color="warning"
      title="You were signed out"
      message="Nothing was lost. Your entries are still on this phone, and they back up after you sign in."
    />
  );
}
