import { createContext, useContext, useEffect } from 'react';

/** The distance in dp between a toast and one edge of the window. */
export type ToastAnchor = { edge: 'top' | 'bottom'; offset: number };

/** Returns the function that removes anchor. */
export type AddToastAnchor = (anchor: ToastAnchor) => () => void;

/** Null on the lock screen, which is outside ToastHost. */
export const ToastAnchorContext = createContext<AddToastAnchor | null>(null);

/** While isEnabled, positions toasts so that they do not cover the caller's fixed controls. */
export function useToastAnchor(isEnabled: boolean, { edge, offset }: ToastAnchor): void {
  const addAnchor = useContext(ToastAnchorContext);

  useEffect(
    () => (isEnabled ? addAnchor?.({ edge, offset }) : undefined),
    [addAnchor, isEnabled, edge, offset],
  );
}
