import { randomUUID } from 'node:crypto';

import { selectCallById, selectJournalEntryById } from '@/store/records/selectors';
import { deleteRecord, editRecord } from '@/store/records/thunks';

import type { SimulatedDevice } from './SimulatedDevice';
import { buildCall, buildJournalEntry } from '../factories/records';

/** One record that several devices edit. Each edit appends a unique word, so that a loss is detectable. */
export class SharedRecord {
  /** The words that were written, except those that a user saw and deleted. */
  readonly undeletedWords = new Set<string>();
  private readonly id = randomUUID();
  /** The text with which each device opened its draft. */
  private readonly baseTexts = new Map<SimulatedDevice, string | undefined>();

  constructor(private readonly recordType: 'calls' | 'journal_entries') {}

  async create(device: SimulatedDevice) {
    await this.appendWord(device, '');
  }

  /** Opens an editor that stays open, across syncs and restarts, until the device's next edit. */
  openDraft(device: SimulatedDevice) {
    this.baseTexts.set(device, this.readText(device) ?? this.baseTexts.get(device));
  }

  async edit(device: SimulatedDevice) {
    const baseText = this.baseTexts.get(device) ?? this.readText(device);
    if (baseText !== undefined) {
      this.baseTexts.delete(device);
      await this.appendWord(device, baseText);
    }
  }

  async delete(device: SimulatedDevice) {
    const text = this.readText(device);
    if (text !== undefined) {
      this.baseTexts.delete(device);
      text.split(' ').forEach((word) => this.undeletedWords.delete(word));
      await device.store.dispatch(deleteRecord(this.recordType, this.id));
    }
  }

  /** Returns undefined when the record does not exist on `device`. */
  private readText(device: SimulatedDevice): string | undefined {
    const state = device.store.getState();
    return selectCallById(state, this.id)?.notes ?? selectJournalEntryById(state, this.id)?.body;
  }

  private async appendWord(device: SimulatedDevice, baseText: string) {
    const { id, recordType } = this;
    const newWord = randomUUID();
    const field = recordType === 'calls' ? 'notes' : 'body';
    const buildRecord = recordType === 'calls' ? buildCall : buildJournalEntry;
    const record = buildRecord({ id, [field]: `${baseText} ${newWord}`.trim() });
    await device.store.dispatch(editRecord(recordType, id, () => record, { field, text: baseText }));
    this.undeletedWords.add(newWord);
  }
}
