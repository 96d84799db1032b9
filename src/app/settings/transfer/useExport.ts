import { useEffect, useRef, useState } from 'react';

import { OFFLINE_ERROR } from '@/api/errors';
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
    const syncResult = await dispatch(syncBeforeExport());
    if (syncResult === 'offline') {
      setState({ phase: 'idle', errorMessage: OFFLINE_ERROR.message });
    } else if (syncResult === 'incomplete' && !isIncompleteAllowed) {
      setState({ phase: 'incomplete' });
    } else {
      setState({ phase: 'idle', ...(await dispatch(shareExport(controller))) });
    }
  }

  return {
    ...state,
    startExport: () => runExport({ isIncompleteAllowed: false }),
    acceptIncompleteExport: () => runExport({ isIncompleteAllowed: true }),
    cancelExport: () => setState({ phase: 'idle' }),
  };
}
