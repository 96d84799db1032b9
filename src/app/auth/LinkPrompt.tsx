import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Action } from '@/components/controls/action';
import { TextLink } from '@/components/controls/TextLink';
import { Row } from '@/components/layout/Row';
import { SPACING } from '@/constants/spacing';

type LinkPromptProps = Action & { prompt: string };

export function LinkPrompt({ prompt, ...action }: LinkPromptProps): ReactElement {
  return (
    <Row isWrapping gap="xs" style={styles.row}>
      <AppText variant="callout" color="textSecondary">
        {prompt}
      </AppText>
      <TextLink {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', paddingVertical: SPACING.sm },
});
