import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import { usePaidFeature } from '@/hooks/usePaidFeature';

type LockedSectionProps = {
  title: string;
  message: string;
  icon: IconName;
  /** Called when the user returns from the Paywall paid. */
  onUnlock?: () => void;
};

/** Stands in for a paid section while the user is on the free tier. */
export function LockedSection({ title, message, icon, onUnlock }: LockedSectionProps): ReactElement {
  const openPaidFeature = usePaidFeature();

  return (
    <Section color="accent" icon={icon} title={title} detail="Pro">
      <View style={styles.text}>
        <AppText variant="callout">{message}</AppText>
        <AppText variant="caption" color="textSecondary">
          Everything you log is kept, with or without Pro.
        </AppText>
      </View>
      <Button
        label="Unlock"
        aria-label={`Unlock ${title}`}
        icon="lock-closed"
        variant="tonal"
        color="accent"
        size="medium"
        onPress={() => openPaidFeature(() => onUnlock?.())}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
});
