import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { PRIMARY_CRISIS_RESOURCE } from '@/constants/crisisResources';

import { CrisisContactButtons } from './CrisisContactButtons';

/** Crisis resources for use inside another screen. It blocks nothing and records nothing. */
export function CrisisCard(): ReactElement {
  const navigation = useNavigation();

  return (
    <Card isCompact role="group" aria-label="Crisis resources" borderColor="danger">
      <ListRow
        title="You don't have to carry it alone"
        subtitle={`${PRIMARY_CRISIS_RESOURCE.name}, 24/7`}
        leading={<IconTile icon="help-buoy" color="danger" />}
      />
      <CrisisContactButtons contacts={PRIMARY_CRISIS_RESOURCE.contacts} variant="primary" />
      <Button
        label="More crisis resources"
        variant="text"
        size="medium"
        onPress={() => navigation.navigate('CrisisResources')}
      />
    </Card>
  );
}
