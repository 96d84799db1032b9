import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { describeEntitlement } from '@/lib/billing/entitlement';
import { selectEntitlement } from '@/store/billing/slice';

import { BenefitList } from './BenefitList';
import { PaywallFooter } from './PaywallFooter';
import { PlanList } from './PlanList';
import { usePlans } from './usePlans';

const CANCELLATION_HINT = "Change or cancel it any time in your phone's subscription settings.";

export function PaywallScreen(): ReactElement {
  const entitlement = useAppSelector(selectEntitlement);
  const isPro = useIsPro();
  const selection = usePlans();
  // The plans must be visible beside the purchase button, so a short window lists them before the benefits.
  const isShortWindow = useIsShortWindow();
  const status = describeEntitlement(entitlement, isPro);

  return (
    <Screen leading="close" tint="accent" footer={<PaywallFooter plan={selection.selectedPlan} />}>
      <View>
        <AppText role="heading" variant="title">
          Tailboard <AppText color="accent">Pro</AppText>
        </AppText>
        <AppText color="textSecondary">See more in what you already log.</AppText>
      </View>
      {!isPro && entitlement.expires_at !== null && (
        <Banner
          icon="time-outline"
          color="accent"
          title={status}
          message="Nothing was deleted. It's all still yours."
        />
      )}
      {!isShortWindow && <BenefitList />}
      {isPro ? (
        <Banner
          icon="checkmark-circle"
          color="wellness"
          title={status}
          message={entitlement.plan === null ? undefined : CANCELLATION_HINT}
        />
      ) : (
        <PlanList selection={selection} />
      )}
      {isShortWindow && <BenefitList />}
      <AppText variant="caption" color="textSecondary" align="center">
        Logging, journal, check-ins, shifts, communities and peer support are always free.
      </AppText>
    </Screen>
  );
}
