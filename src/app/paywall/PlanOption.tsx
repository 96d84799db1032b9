import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Selectable } from '@/components/controls/Selectable';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { CONTAINER_PADDING, RADII, SPACING } from '@/constants/spacing';
import { formatPlanPrice, type Plan, PLAN_LABELS } from '@/lib/billing/plans';

type PlanOptionProps = { plan: Plan; isSelected: boolean; onPress: () => void };

export function PlanOption({ plan, isSelected, onPress }: PlanOptionProps): ReactElement {
  return (
    <Selectable role="radio" color="accent" isSelected={isSelected} onPress={onPress} style={styles.option}>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'accent' : 'outline'}
      />
      <Row isWrapping style={styles.content}>
        <View>
          <AppText variant="bodyStrong">{PLAN_LABELS[plan.id]}</AppText>
          <AppText variant="caption" color={isSelected ? 'text' : 'textSecondary'}>
            {formatPlanPrice(plan)}
          </AppText>
        </View>
        {plan.trialDayCount > 0 && <Badge label={`${plan.trialDayCount}-day free trial`} />}
      </Row>
    </Selectable>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.md, borderRadius: RADII.tile, padding: CONTAINER_PADDING },
  content: { flex: 1, justifyContent: 'space-between' },
});
