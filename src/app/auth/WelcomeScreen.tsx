import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Heading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { RADII, SPACING } from '@/constants/spacing';

const FEATURES = [
  { icon: 'lock-closed', color: 'wellness', text: 'Your agency never sees it' },
  { icon: 'cloud-offline', color: 'calls', text: 'A few taps per call, signal or not' },
  { icon: 'shield-checkmark', color: 'accent', text: 'Flags patient details as you save' },
] as const;

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen
      title="Tailboard"
      footer={
        <ButtonRow>
          <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
          <Button label="Create account" onPress={() => navigation.navigate('Register')} />
        </ButtonRow>
      }
    >
      <View aria-hidden style={styles.illustration}>
        <Image
          source={require('../../../assets/welcome.png')}
          accessibilityIgnoresInvertColors
          style={styles.image}
        />
      </View>
      <View style={styles.introduction}>
        <Heading
          size="large"
          title={'For everything\nafter the call'}
          description="A private logbook and journal for EMS. It stays with you across shifts, agencies and years."
        />
      </View>
      {FEATURES.map(({ icon, color, text }) => (
        <Row key={text} gap="md">
          <IconTile icon={icon} color={color} size={34} />
          <AppText variant="callout" weight="semiBold" style={styles.featureText}>
            {text}
          </AppText>
        </Row>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, minHeight: 190, borderRadius: RADII.sheet, overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  introduction: { paddingVertical: SPACING.sm },
  featureText: { flex: 1 },
});
