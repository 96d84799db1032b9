import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useIsPro } from './useIsPro';

/**
 * Returns a function that runs `openFeature` for a paid user. A free user gets the Paywall, and
 * `openFeature` runs if they return from it paid. The calling component must stay mounted until then.
 */
export function usePaidFeature(): (openFeature: () => void) => void {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useEffect(() => {
    function handleFocus(): void {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (isPro) {
        pendingAction?.();
      }
    }
    return navigation.addListener('focus', handleFocus);
  }, [navigation, isPro]);

  return function openPaidFeature(openFeature) {
    if (isPro) {
      openFeature();
    } else {
      pendingActionRef.current = openFeature;
      navigation.navigate('Paywall');
    }
  };
}
