import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '@/components/action';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { TextLink } from '@/components/TextLink';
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
