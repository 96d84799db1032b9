import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { LoadingState } from '@/components/feedback/LoadingState';
import { SPACING } from '@/constants/spacing';

import { PlanOption } from './PlanOption';
import type { PlanSelection } from './usePlans';

type PlanListProps = { selection: PlanSelection };

export function PlanList({ selection }: PlanListProps): ReactElement {
  const { status, plans, selectedPlan, selectPlan, reloadPlans } = selection;

  if (status === 'loading') {
    return <LoadingState label="Loading plans" />;
  }
  if (status === 'failed') {
    return (
      <Banner
        icon="alert-circle-outline"
        color="warning"
        title="Couldn't load the plans"
        message="Check your connection and try again."
        action={{ label: 'Retry', onPress: reloadPlans }}
      />
    );
  }
  if (plans.length === 0) {
    return (
      <Banner
        icon="information-circle"
        color="accent"
        title="Purchases aren't available right now"
        message="If your account already has Pro, tap Restore purchase."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          onPress={() => selectPlan(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
