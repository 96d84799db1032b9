import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';

type CheckInButtonProps = { variant: 'primary' | 'secondary' };

export function CheckInButton({ variant }: CheckInButtonProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Button
      label="Check in"
      icon="happy-outline"
      variant={variant}
      onPress={() => navigation.navigate('CheckIn')}
    />
  );
}
