import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextLink, type TextLinkProps } from '@/components/controls/TextLink';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { CONTAINER_PADDING, SPACING } from '@/constants/spacing';
import { useFontScale } from '@/hooks/useFontScale';
import { useTint } from '@/hooks/useTint';

import { Row } from './Row';
import { SectionBand } from './SectionBand';

type SectionProps = {
  color?: ColorName;
  icon?: IconName;
  title?: string;
  detail?: string;
  /** Drawn as secondary text unless it has a color. */
  action?: TextLinkProps;
  /** For list rows, which have their own vertical padding. */
  isCompact?: boolean;
  children: ReactNode;
};

/** A longer title wraps beside the detail or action instead of moving it to the next line. */
const MIN_TITLE_WIDTH = 140;

export function Section({
  color,
  icon,
  title,
  detail,
  action,
  isCompact = false,
  children,
}: SectionProps): ReactElement {
  const tint = useTint(color);
  const fontScale = useFontScale();

  return (
    <SectionBand color={tint} style={isCompact ? styles.compactSection : styles.section}>
      {title !== undefined && (
        <Row isWrapping style={[styles.header, isCompact && styles.compactHeader]}>
          <Row style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            {icon && <Icon name={icon} size={17} color={tint} />}
            <AppText role="heading" variant="sectionTitle" color={tint} style={styles.title}>
              {title}
            </AppText>
          </Row>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
          {action && (
            <TextLink color="textSecondary" variant={action.color ? 'sectionTitle' : 'caption'} {...action} />
          )}
        </Row>
      )}
      {children}
    </SectionBand>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingVertical: CONTAINER_PADDING },
  compactSection: { paddingVertical: SPACING.xs },
  header: { justifyContent: 'space-between' },
  compactHeader: { paddingTop: CONTAINER_PADDING - SPACING.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
