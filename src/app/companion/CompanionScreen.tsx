import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasCompanionConsent } from '@/store/companion/selectors';

import { ConsentScreen } from './ConsentScreen';
import { ConversationFooter } from './ConversationFooter';
import { ConversationMenu } from './ConversationMenu';
import { ConversationMessages } from './ConversationMessages';
import { DisclaimerBanner } from './DisclaimerBanner';

type CompanionScreenProps = StaticScreenProps<{ callId?: string } | undefined>;

/** A free user can read and delete a conversation here, but not continue it. */
export function CompanionScreen({ route }: CompanionScreenProps): ReactElement {
  const callId = route.params?.callId ?? null;
  const isPro = useIsPro();
  const hasConsent = useAppSelector(selectHasCompanionConsent);

  if (isPro && !hasConsent) {
    return <ConsentScreen />;
  }
  return (
    <Screen
      key={callId}
      title="Companion"
      leading="back"
      tint="accent"
      layout="fixed"
      actions={<ConversationMenu callId={callId} />}
      subheader={<DisclaimerBanner />}
      footer={<ConversationFooter callId={callId} />}
    >
      <ConversationMessages callId={callId} />
    </Screen>
  );
}
