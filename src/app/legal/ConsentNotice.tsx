import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { TextLink } from '@/components/controls/TextLink';
import { Row } from '@/components/layout/Row';

export function ConsentNotice(): ReactElement {
  const { navigate } = useNavigation();

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        Creating an account means you accept the terms. The privacy statement says who can read your logbook.
      </AppText>
      <Row isWrapping gap="xl">
        <TextLink label="Terms of use" onPress={() => navigate('Terms')} />
        <TextLink label="Privacy statement" onPress={() => navigate('PrivacyStatement')} />
      </Row>
    </>
  );
}
