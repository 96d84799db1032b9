import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import type { FlagReview } from '@/hooks/drafts/useFlagReview';
import { useTheme } from '@/hooks/useTheme';
import { buildExcerpt } from '@/lib/flagReview/buildExcerpt';

import { FlagRow } from './FlagRow';

type FlagReviewCardProps = { review: FlagReview };

const MAX_VISIBLE_FLAG_COUNT = 8;

/** Renders nothing while review has no flags. */
export function FlagReviewCard({ review }: FlagReviewCardProps): ReactElement | null {
  const { tints } = useTheme();
  if (review.flags.length === 0) {
    return null;
  }
  const visibleFlags = review.flags.slice(0, MAX_VISIBLE_FLAG_COUNT);
  const hiddenFlagCount = review.flags.length - visibleFlags.length;
  const visibleSpans = visibleFlags.flatMap((flag) => flag.spans);

  return (
    <Card borderColor="warning">
      <Row isWrapping style={styles.header}>
        <Row>
          <Icon name="shield-half" size={18} color="warning" />
          <AppText role="heading" variant="sectionTitle" color="warning">
            Possible patient info
          </AppText>
        </Row>
        <AppText variant="caption" color="textSecondary">
          Checked on this phone
        </AppText>
      </Row>
      <AppText>
        {buildExcerpt(review.text, visibleSpans).map((segment, index) =>
          segment.isFlagged ? (
            <AppText key={index} weight="bold" color="warning" style={{ backgroundColor: tints.warning }}>
              {segment.text}
            </AppText>
          ) : (
            segment.text
          ),
        )}
      </AppText>
      {visibleFlags.map((flag) => (
        <FlagRow
          key={flag.text}
          flag={flag}
          onConfirm={() => review.confirmFlag(flag)}
          onRedact={() => review.redactFlag(flag)}
        />
      ))}
      {hiddenFlagCount > 0 && (
        <AppText variant="caption" color="textSecondary" align="center">
          {hiddenFlagCount} more after these
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
