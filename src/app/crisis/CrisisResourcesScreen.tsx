import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CrisisContactButtons } from '@/components/crisis/CrisisContactButtons';
import { Heading } from '@/components/Heading';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { CRISIS_RESOURCES, EMERGENCY_CONTACT, PRIMARY_CRISIS_RESOURCE } from '@/constants/crisisResources';

export function CrisisResourcesScreen(): ReactElement {
  return (
    <Screen
      title="Crisis resources"
      leading="close"
      isCrisisHelpHidden
      footer={
        <Row gap="md">
          <AppText variant="sectionTitle" style={styles.footerColumn}>
            In immediate danger?
          </AppText>
          <View style={styles.footerColumn}>
            <CrisisContactButtons contacts={[EMERGENCY_CONTACT]} variant="tonal" />
          </View>
        </Row>
      }
    >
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerColumn: { flex: 1 },
});
