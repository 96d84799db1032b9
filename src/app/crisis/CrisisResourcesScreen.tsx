import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CrisisContactButtons } from '@/components/crisis/CrisisContactButtons';
import { Heading } from '@/components/Heading';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { CRISIS_RESOURCES, EMERGENCY_CONTACT, PRIMARY_CRISIS_RESOURCE } from '@/constants/crisisResources';
import { SPACING } from '@/constants/spacing';

export function CrisisResourcesScreen(): ReactElement {
  return (
    <Screen title="Crisis resources" leading="close" isCrisisHelpHidden>
      <Heading
        title="You don't have to carry it alone"
        description="Nothing you do on this screen is recorded."
      />
      {CRISIS_RESOURCES.map((resource) => (
        <Card key={resource.name}>
          <View>
            <AppText role="heading" variant="subheading">
              {resource.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {resource.description}
            </AppText>
          </View>
          <CrisisContactButtons
            contacts={resource.contacts}
            variant={resource === PRIMARY_CRISIS_RESOURCE ? 'primary' : 'secondary'}
          />
        </Card>
      ))}
      <View style={styles.emergency}>
        <AppText variant="callout" color="textSecondary" align="center">
          In immediate danger?
        </AppText>
        <CrisisContactButtons contacts={[EMERGENCY_CONTACT]} variant="tonal" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emergency: { marginTop: 'auto', gap: SPACING.sm },
});
