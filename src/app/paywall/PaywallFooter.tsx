import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { TextLink } from '@/components/controls/TextLink';
import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/spacing';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatRenewalTerms, type Plan } from '@/lib/billing/plans';
import { selectIsOffline } from '@/store/connectivity/slice';

import { useCheckout } from './useCheckout';

type PaywallFooterProps = { plan: Plan | undefined };

export function PaywallFooter({ plan }: PaywallFooterProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isOffline = useAppSelector(selectIsOffline);
  const { pendingOperation, notice, startPurchase, startRestore } = useCheckout();
  useAnnouncement(notice?.title);

  if (isPro) {
    return <Button label="Continue" onPress={navigation.goBack} />;
  }
  return (
    <>
      {notice && (
        <Banner
          title={notice.title}
          message={notice.message}
          icon={notice.isFailure ? 'alert-circle' : 'information-circle'}
          color={notice.isFailure ? 'danger' : 'textSecondary'}
        />
      )}
      {!notice && isOffline && <OfflineBanner message="Buying or restoring a plan needs a connection." />}
      {plan ? (
        <>
          <Button
            label={plan.trialDayCount > 0 ? 'Start free trial' : 'Subscribe'}
            isLoading={pendingOperation === 'purchase'}
            onPress={() => startPurchase(plan)}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {formatRenewalTerms(plan)}
          </AppText>
        </>
      ) : (
        <Button label="Not now" variant="secondary" onPress={navigation.goBack} />
      )}
      <Row gap="lg" isWrapping style={styles.links}>
        <TextLink
          label={pendingOperation === 'restore' ? 'Restoring…' : 'Restore purchase'}
          onPress={startRestore}
        />
        <TextLink
          label="Terms"
          variant="callout"
          color="textSecondary"
          onPress={() => navigation.navigate('Terms')}
        />
        <TextLink
          label="Privacy"
          variant="callout"
          color="textSecondary"
          onPress={() => navigation.navigate('PrivacyStatement')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', paddingVertical: SPACING.xs },
});
