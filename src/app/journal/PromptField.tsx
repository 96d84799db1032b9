import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextLink } from '@/components/controls/TextLink';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Heading } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { type Prompt, PROMPT_THEMES, type PromptTheme } from '@/constants/prompts';
import { usePaidFeature } from '@/hooks/billing/usePaidFeature';

import { PromptPickerSheet } from './PromptPickerSheet';
import { PromptThemeChips } from './PromptThemeChips';

type PromptFieldProps = {
  prompt: Prompt | undefined;
  canOfferPro: boolean;
  onChange: (promptId: string | null) => void;
};

export function PromptField({ prompt, canOfferPro, onChange }: PromptFieldProps): ReactElement {
  const openPaidFeature = usePaidFeature();
  const [pickerTheme, setPickerTheme] = useState<PromptTheme | null>(null);

  function selectPrompt(promptId: string | null): void {
    setPickerTheme(null);
    onChange(promptId);
  }

  function unlockPrompts(): void {
    setPickerTheme(null);
    openPaidFeature(() => setPickerTheme(pickerTheme));
  }

  return (
    <>
      {prompt ? (
        <>
          <Row isWrapping>
            <Icon name={PROMPT_THEMES[prompt.theme].icon} size={17} color="wellness" />
            <AppText variant="sectionTitle" color="wellness" style={styles.theme}>
              {PROMPT_THEMES[prompt.theme].label}
            </AppText>
            <TextLink label="Change prompt" onPress={() => setPickerTheme(prompt.theme)} />
          </Row>
          <Heading title={prompt.text} />
        </>
      ) : (
        <>
          <FieldLabel>Start from a prompt, or just write</FieldLabel>
          <PromptThemeChips onSelect={setPickerTheme} />
        </>
      )}
      {pickerTheme && (
        <PromptPickerSheet
          theme={pickerTheme}
          selectedPromptId={prompt?.id}
          onChangeTheme={setPickerTheme}
          onSelect={selectPrompt}
          onUnlock={canOfferPro ? unlockPrompts : undefined}
          onClose={() => setPickerTheme(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  theme: { flexGrow: 1 },
});
