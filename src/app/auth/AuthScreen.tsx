import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { FieldError } from '@/components/forms/FieldError';
import { Heading } from '@/components/Heading';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/spacing';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

type AuthScreenProps = {
  icon?: IconName;
  title: string;
  description: ReactNode;
  actions?: ReactNode;
  submitLabel: string;
  form: { submitForm: () => void; isSubmitting: boolean; formError: string | undefined };
  children: ReactNode;
};

/** The layout of every account form. A form error sits beside the button, where no keyboard hides it. */
export function AuthScreen({
  icon,
  title,
  description,
  actions,
  submitLabel,
  form,
  children,
}: AuthScreenProps): ReactElement {
  const route = useRoute();
  const isNarrowWindow = useIsNarrowWindow();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);

  return (
    <Screen
      leading={isFirstRoute ? undefined : 'back'}
      actions={actions}
      footer={
        <>
          <FieldError message={form.formError} />
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <View style={styles.introduction}>
        {icon && !isNarrowWindow && <IconTile icon={icon} size={64} />}
        <Heading size="large" title={title} description={description} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.lg, paddingVertical: SPACING.sm },
});
