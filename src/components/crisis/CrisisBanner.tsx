import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/Banner';

/** Replaces CrisisCard where the keyboard leaves no room for it. */
export function CrisisBanner(): ReactElement {
  const navigation = useNavigation();

  return (
    <Banner
      icon="help-buoy"
      color="danger"
      title="You don't have to carry it alone"
      action={{ label: 'Call or text someone now', onPress: () => navigation.navigate('CrisisResources') }}
    />
  );
}
