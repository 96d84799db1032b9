import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type Community, useRotateJoinCodeMutation } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Section } from '@/components/layout/Section';
import { ConfirmRequestSheet } from '@/components/sheets/ConfirmRequestSheet';
import { CONSTRAINED_FONT_SCALE } from '@/constants/typography';
import { useCopyText } from '@/hooks/useCopyText';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { buildInvitation, formatJoinCode } from '@/lib/communities/joinCodes';

type InviteSectionProps = { community: Community; joinCode: string };

export function InviteSection({ community, joinCode }: InviteSectionProps): ReactElement {
  const { shareText } = useServices();
  const showToast = useToast();
  const copyText = useCopyText();
  const [rotateJoinCode] = useRotateJoinCodeMutation();
  const [isConfirmingRotation, setIsConfirmingRotation] = useState(false);
  const formattedCode = formatJoinCode(joinCode);

  async function shareInvitation(): Promise<void> {
    try {
      await shareText(buildInvitation(community.name, joinCode));
    } catch {
      showToast("Couldn't open sharing. Copy the code instead.", 'error');
    }
  }

  return (
    <Section
      icon="person-add"
      title="Join code"
      action={{ label: 'New code', color: 'primary', onPress: () => setIsConfirmingRotation(true) }}
    >
      <AppText variant="title" selectable maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE} style={styles.code}>
        {formattedCode}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Anyone who has it can join and read earlier messages.
      </AppText>
      <ButtonRow isEven>
        <Button
          label="Copy code"
          variant="secondary"
          size="medium"
          onPress={() => copyText(formattedCode, 'Code copied')}
        />
        <Button label="Share invite" size="medium" onPress={shareInvitation} />
      </ButtonRow>
      <ConfirmRequestSheet
        isVisible={isConfirmingRotation}
        title="Replace the join code?"
        message={`${formattedCode} will stop working. Everyone who has joined stays in.`}
        confirmLabel="Replace code"
        isDestructive={false}
        sendRequest={() => rotateJoinCode({ communityId: community.id }).unwrap()}
        successMessage="The old code no longer works"
        onClose={() => setIsConfirmingRotation(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
});
