import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type ToastKind = 'success' | 'error';
export type ShowToast = (message: string, kind?: ToastKind) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastHost');
}
