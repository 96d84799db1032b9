import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SharePayload } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { AcuityBadge } from '@/components/calls/AcuityBadge';
import { VitalsTable } from '@/components/calls/VitalsTable';
import { Row } from '@/components/layout/Row';
import { Tag } from '@/components/Tag';
import { CALL_TYPES } from '@/constants/callTypes';
import { SKILLS } from '@/constants/skills';
import { summarizePayload } from '@/lib/sharing/summarizePayload';

type SharePayloadViewProps = { payload: SharePayload };

/** Every field of payload, as rows of a Card or a Section. */
export function SharePayloadView({ payload }: SharePayloadViewProps): ReactElement {
  return (
    <>
      <Row gap="md">
        <AcuityBadge acuity={payload.acuity} />
        <View style={styles.text}>
          <AppText variant="subheading">{CALL_TYPES[payload.dispatch_type].label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {summarizePayload(payload)}
          </AppText>
        </View>
      </Row>
      {payload.vital_sets.length > 0 && <VitalsTable vitalSets={payload.vital_sets} />}
      {payload.interventions.length > 0 && (
        <Row isWrapping>
          {payload.interventions.map((skillCode, index) => (
            <Tag key={index} label={SKILLS[skillCode].label} />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
