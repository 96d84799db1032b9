import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';

type FormExitGuardProps = {
  isDirty: boolean;
  isComplete: boolean;
  /** Closes the screen. Defaults to navigating back. */
  onComplete?: () => void;
};

/** Closes the screen once isComplete is true. Until then, leaving a dirty form requires confirmation. */
export function FormExitGuard({ isDirty, isComplete, onComplete }: FormExitGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isComplete, ({ data }) => setBlockedAction(data.action));

  const closeScreen = useEffectEvent(onComplete ?? navigation.goBack);
  useEffect(() => {
    if (isComplete) {
      closeScreen();
    }
  }, [isComplete]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard your changes?"
      message="They haven't been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
    />
  );
}
