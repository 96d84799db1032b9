import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Icon } from '@/components/Icon';
import { Divider } from '@/components/layout/Divider';
import { Row } from '@/components/layout/Row';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import type { Flag } from '@/lib/flagReview/flags';
import type { IdentifierKind } from '@/lib/scanner/types';

type FlagRowProps = { flag: Flag; onConfirm: () => void; onRedact: () => void };

const IDENTIFIER_KINDS: Record<IdentifierKind, { label: string; icon: IconName }> = {
  name: { label: 'Name', icon: 'person-outline' },
  phone: { label: 'Phone number', icon: 'call-outline' },
  email: { label: 'Email', icon: 'mail-outline' },
  address: { label: 'Address', icon: 'location-outline' },
  date: { label: 'Date', icon: 'calendar-outline' },
  time: { label: 'Time', icon: 'time-outline' },
  record_number: { label: 'Record number', icon: 'barcode-outline' },
  age: { label: 'Exact age', icon: 'hourglass-outline' },
};

export function FlagRow({ flag, onConfirm, onRedact }: FlagRowProps): ReactElement {
  const { label, icon } = IDENTIFIER_KINDS[flag.kind];

  return (
    <View style={styles.flag}>
      <Divider />
      <Row>
        <Icon name={icon} size={18} color="warning" />
        <AppText variant="bodyStrong" style={styles.text}>
          {flag.text}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="right" style={styles.kind}>
          {flag.canConfirm ? label : `${label} · never shared`}
        </AppText>
      </Row>
      <ButtonRow>
        {flag.canConfirm && (
          <Button
            label="Not patient info"
            aria-label={`Not patient info: ${flag.text}`}
            variant="secondary"
            size="medium"
            onPress={onConfirm}
          />
        )}
        <Button
          label="Redact"
          aria-label={`Redact ${flag.text}`}
          variant="tonal"
          size="medium"
          onPress={onRedact}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { gap: SPACING.sm },
  text: { flex: 1 },
  kind: { maxWidth: '45%' },
});
