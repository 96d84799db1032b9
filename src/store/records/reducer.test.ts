import { buildCall, buildSyncResponse, buildVitalSet } from '@test/factories/records';

import { syncedRowsCommitted } from './actions';
import { recordsReducer } from './reducer';
import { getPulledRows } from '../sync/resolveSyncResponse';

const CALL = buildCall({ vital_sets: [buildVitalSet({ hr: 80 })] });

function commitCall(state, call) {
  const rows = getPulledRows(buildSyncResponse({ changes: { calls: [call] } }));
  return recordsReducer(state, syncedRowsCommitted(rows));
}

it('keeps the list reference when a synced record equals the stored one', () => {
  const state = commitCall(undefined, CALL);

  const nextState = commitCall(state, JSON.parse(JSON.stringify(CALL)));

  expect(nextState.calls).toBe(state.calls);
});

it('replaces a record that has the same updated_at and other content', () => {
  const state = commitCall(undefined, CALL);
  const changedCall = { ...CALL, vital_sets: [{ ...CALL.vital_sets[0], hr: 120 }] };

  const nextState = commitCall(state, changedCall);

  expect(nextState.calls).toEqual([changedCall]);
});
