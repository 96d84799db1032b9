import fc from 'fast-check';

import { SharedRecord } from './SharedRecord';
import { SimulatedDevice, syncInOrder } from './SimulatedDevice';
import type { TestAccount } from '../server/testApi';

const DEVICE_COUNT = 3;
const START_TIME_MS = Date.parse('2026-07-01T12:00:00.000Z');
const STEP_DURATION_MS = 60_000;
const HOUR_MS = 3_600_000;

interface Step {
  deviceIndex: number;
  recordType: 'calls' | 'journal_entries';
  action: 'edit' | 'openDraft' | 'delete' | 'restart' | 'sync' | 'editDuringSync';
  /** Applies to the two sync actions. */
  isResponseDropped: boolean;
}

interface Scenario {
  clockOffsetsMs: number[];
  steps: Step[];
}

function chooseByWeight<Value extends string>(weights: Record<Value, number>) {
  const entries = Object.entries(weights) as [Value, number][];
  return fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));
}

const stepArbitrary = fc.record<Step>({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  // Concentrating on one record makes conflicts frequent.
  recordType: chooseByWeight({ journal_entries: 3, calls: 1 }),
  action: chooseByWeight({ edit: 10, sync: 3, editDuringSync: 5, openDraft: 3, delete: 1, restart: 1 }),
  isResponseDropped: fc.constantFrom(false, false, true),
});

export const scenarioArbitrary = fc.record<Scenario>({
  // Two slow clocks both produce `previous updated_at + 1 ms`, which exercises ties.
  clockOffsetsMs: fc.array(fc.constantFrom(0, -HOUR_MS, HOUR_MS, -48 * HOUR_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

function runStep({ action, isResponseDropped }: Step, device: SimulatedDevice, record: SharedRecord) {
  switch (action) {
    case 'restart':
      return device.restart();
    case 'sync':
      return device.sync({ isResponseDropped });
    case 'editDuringSync':
      return device.sync({ isResponseDropped, duringRequest: () => record.edit(device) });
    default:
      return record[action](device);
  }
}

/** Gives every device a new call and a new journal entry, runs the steps, and then syncs without faults. */
export async function runScenario({ clockOffsetsMs, steps }: Scenario, apiUrl: string, account: TestAccount) {
  jest.setSystemTime(START_TIME_MS);
  const devices = await Promise.all(clockOffsetsMs.map(() => SimulatedDevice.signIn(apiUrl, account)));
  const records = { calls: new SharedRecord('calls'), journal_entries: new SharedRecord('journal_entries') };
  await Promise.all(Object.values(records).map((record) => record.create(devices[0])));
  await syncInOrder(devices);

  for (const [stepIndex, step] of steps.entries()) {
    jest.setSystemTime(START_TIME_MS + (stepIndex + 1) * STEP_DURATION_MS + clockOffsetsMs[step.deviceIndex]);
    await runStep(step, devices[step.deviceIndex], records[step.recordType]);
  }

  // The first round pushes every change and the second pulls the outcome. A new device shows the server's state.
  const newDevice = await SimulatedDevice.signIn(apiUrl, account);
  await syncInOrder([...devices, ...devices, newDevice]);

  return {
    deviceRecords: devices.map((device) => device.store.getState().records),
    serverRecords: newDevice.store.getState().records,
    undeletedWords: Object.values(records).flatMap((record) => [...record.undeletedWords]),
  };
}
