import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { Centered } from '@/components/layout/Centered';
import { Screen } from '@/components/layout/Screen';
import { SPACING } from '@/constants/spacing';
import { useCountdown } from '@/hooks/dates/useCountdown';
import { formatCountdown, getLockoutEnd, LOCKOUT_MINUTES } from '@/lib/auth/lockout';

export function LockoutScreen({ route }: StaticScreenProps<{ retryAt: string }>): ReactElement {
  const navigation = useNavigation();
  const [lockoutEnd] = useState(() => getLockoutEnd(route.params.retryAt, new Date()));
  const secondsLeft = useCountdown(lockoutEnd);

  if (secondsLeft === 0) {
    return (
      <Screen leading="back" footer={<Button label="Try again" onPress={navigation.goBack} />}>
        <Centered>
          <EmptyState
            icon="lock-open-outline"
            title="You can try again"
            message="Your last code has expired, so you'll need a new one."
          />
        </Centered>
      </Screen>
    );
  }
  return (
    <Screen leading="back" tint="warning">
      <Centered>
        <EmptyState
          icon="lock-closed-outline"
          title={`Locked for ${LOCKOUT_MINUTES} minutes`}
          message="Too many wrong codes were entered. Phones that are already signed in keep working."
        />
        <Card accessible role="timer" style={styles.countdown}>
          <AppText variant="label" color="textSecondary">
            Try again in
          </AppText>
          <AppText variant="display" color="warning">
            {formatCountdown(secondsLeft)}
          </AppText>
        </Card>
      </Centered>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'center', alignItems: 'center', gap: SPACING.xxs, minWidth: 180 },
});
