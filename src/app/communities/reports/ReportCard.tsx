import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Report, useDismissReportMutation } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { TextLink } from '@/components/controls/TextLink';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { REPORT_REASON_LABELS, REPORTED_CONTENT_NOUNS } from '@/constants/communities';
import { RADII, SPACING } from '@/constants/spacing';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useTheme } from '@/hooks/useTheme';
import { getDisplayName } from '@/lib/communities/formatting';
import { removeReportedContent } from '@/store/moderation/thunks';

type ReportCardProps = { communityId: string; report: Report };

export function ReportCard({ communityId, report }: ReportCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const [dismissReport] = useDismissReportMutation();
  const { isWriting, runWrite } = useServerWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = REPORTED_CONTENT_NOUNS[report.content_type];

  return (
    <Card>
      <Row>
        <Icon name="flag" size={17} color="warning" />
        <AppText role="heading" variant="sectionTitle" color="warning" style={styles.reason}>
          {REPORT_REASON_LABELS[report.reason]}
        </AppText>
      </Row>
      <ReportedContent report={report} />
      {report.details !== '' && (
        <AppText variant="callout" color="textSecondary">
          The reporter wrote: “{report.details}”
        </AppText>
      )}
      <ButtonRow>
        <Button
          label="Dismiss"
          aria-label="Dismiss report"
          variant="secondary"
          size="medium"
          isLoading={isWriting}
          onPress={() => runWrite(() => dismissReport({ communityId, reportId: report.id }).unwrap())}
        />
        {report.text !== null && (
          <Button
            label={`Remove ${noun}`}
            variant="tonal"
            color="danger"
            size="medium"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ButtonRow>
      <ConfirmRequestSheet
        isVisible={isConfirming}
        title={`Remove this ${noun}?`}
        message={`The ${noun} from ${getDisplayName(report.author)} will be deleted for everyone. This can't be undone.`}
        confirmLabel="Remove"
        sendRequest={() => dispatch(removeReportedContent(communityId, report))}
        successMessage={`The ${noun} was removed`}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}

function ReportedContent({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const sharedCallId = report.shared_call_id;
  const missingTextLabel = report.text === null ? 'Already deleted' : 'Shared without a comment';

  return (
    <View style={[styles.content, { backgroundColor: colors.surfaceRaised }]}>
      <AppText variant="label" color="textSecondary">
        A {REPORTED_CONTENT_NOUNS[report.content_type]} from {getDisplayName(report.author)}
      </AppText>
      <AppText color={report.text ? 'text' : 'textSecondary'}>{report.text || missingTextLabel}</AppText>
      {sharedCallId !== null && report.text !== null && (
        <Row>
          <TextLink label="View post" onPress={() => navigation.navigate('SharedCall', { sharedCallId })} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1 },
  content: { gap: SPACING.xxs, borderRadius: RADII.sm, padding: SPACING.md },
});
