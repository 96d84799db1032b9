import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useTint } from '@/hooks/useTint';

import { SheetRegistryContext } from './SheetHost';
import type { SheetContentProps } from './SheetPanel';

type SheetProps = SheetContentProps & { isVisible: boolean };

/**
 * Declares a bottom sheet, which SheetHost renders one commit later. Children therefore see only the contexts
 * above SheetHost, and a controlled text input must keep its state in a component inside the sheet.
 */
export function Sheet({ isVisible, ...content }: SheetProps): null {
  const { showSheet, hideSheet } = useRequiredContext(SheetRegistryContext, 'SheetHost');
  const id = useId();
  const tint = useTint();

  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => hideSheet(id);
  }, [isVisible, hideSheet, id]);

  // No dependency list: every render may carry new content.
  useLayoutEffect(() => {
    if (isVisible) {
      showSheet(id, content, tint);
    }
  });

  return null;
}
