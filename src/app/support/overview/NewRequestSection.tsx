import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SupportRequestKind } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Section } from '@/components/layout/Section';
import { SPACING } from '@/constants/spacing';

import { AnonymitySwitch } from '../AnonymitySwitch';

type NewRequestSectionProps = {
  isAnonymous: boolean;
  onChangeAnonymity: (isAnonymous: boolean) => void;
  onSelectKind: (kind: SupportRequestKind) => void;
};

export function NewRequestSection({
  isAnonymous,
  onChangeAnonymity,
  onSelectKind,
}: NewRequestSectionProps): ReactElement {
  return (
    <Section>
      <View>
        <AppText role="heading" weight="extraBold" style={styles.title}>
          Talk to someone who gets it
        </AppText>
        <AppText variant="callout" color="textSecondary">
          {"Private between you and one supporter. If it can't wait, use Crisis help."}
        </AppText>
        <AnonymitySwitch isAnonymous={isAnonymous} onChange={onChangeAnonymity} />
        <ButtonRow isEven>
          <Button
            label="Ask for a check-in"
            variant="secondary"
            size="medium"
            onPress={() => onSelectKind('check_in')}
          />
          <Button label="Request support" size="medium" onPress={() => onSelectKind('talk')} />
        </ButtonRow>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 20, lineHeight: 26, marginBottom: SPACING.xxs },
});
