import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { CrisisContactButtons } from '@/components/crisis/CrisisContactButtons';
import { ErrorState } from '@/components/feedback/ErrorState';
import { PRIMARY_CRISIS_RESOURCE } from '@/constants/crisisResources';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Replaces the app after a render error. Retry remounts it at its first screen, with the store intact. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

/** Offers the crisis line directly, because the navigator is unmounted. */
function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <ErrorState
          title="Something went wrong"
          message="Your saved entries and drafts are still on this phone."
          onRetry={onRetry}
        />
        <AppText variant="callout" color="textSecondary" align="center">
          Need crisis help?
        </AppText>
        <CrisisContactButtons contacts={PRIMARY_CRISIS_RESOURCE.contacts} variant="tonal" />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
});
