import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { shareExport, syncBeforeExport } from '@/store/transfer/thunks';

type ExportState = {
  /** `incomplete` means that the file would omit local data, which the user must accept or cancel. */
  phase: 'idle' | 'running' | 'incomplete';
  errorMessage?: string;
};

type ExportControls = ExportState & {
  startExport: () => void;
  acceptIncompleteExport: () => void;
  cancelExport: () => void;
};

/** Unmounting aborts the download, so that no share sheet opens over another screen. */
export function useExport(): ExportControls {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ExportState>({ phase: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport({ isIncompleteAllowed }: { isIncompleteAllowed: boolean }): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ phase: 'running' });
    if (isIncompleteAllowed || (await dispatch(syncBeforeExport()))) {
      setState({ phase: 'idle', ...(await dispatch(shareExport(controller))) });
    } else {
      setState({ phase: 'incomplete' });
    }
  }

  return {
    ...state,
    startExport: () => runExport({ isIncompleteAllowed: false }),
    acceptIncompleteExport: () => runExport({ isIncompleteAllowed: true }),
    cancelExport: () => setState({ phase: 'idle' }),
  };
}
