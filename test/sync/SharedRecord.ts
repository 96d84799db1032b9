import { randomUUID } from 'node:crypto';

import { selectCallById, selectJournalEntryById } from '@/store/records/selectors';
import { deleteRecord, saveRecord } from '@/store/records/thunks';
import { selectEditBase } from '@/store/sync/selectors';

import type { SimulatedDevice } from './SimulatedDevice';
import { buildCall, buildJournalEntry } from '../factories';

interface Draft {
  words: string[];
  baseUpdatedAt: string | null;
}

/** One record that several devices edit. Each edit appends a unique word, so that a loss is detectable. */
export class SharedRecord {
  /** The words that were written, except those that a user saw and deleted. */
  readonly undeletedWords = new Set<string>();
  private readonly id = randomUUID();
  private readonly drafts = new Map<SimulatedDevice, Draft>();

  constructor(private readonly recordType: 'calls' | 'journal_entries') {}

  async create(device: SimulatedDevice) {
    await this.saveDraft(device, { words: [], baseUpdatedAt: null });
  }

  /** Opens an editor that stays open, across syncs and restarts, until the device's next edit. */
  openDraft(device: SimulatedDevice) {
    const draft = this.readDraft(device);
    if (draft) {
      this.drafts.set(device, draft);
    }
  }

  async edit(device: SimulatedDevice) {
    const draft = this.drafts.get(device) ?? this.readDraft(device);
    if (draft) {
      this.drafts.delete(device);
      await this.saveDraft(device, draft);
    }
  }

  async delete(device: SimulatedDevice) {
    const draft = this.readDraft(device);
    if (draft) {
      this.drafts.delete(device);
      draft.words.forEach((word) => this.undeletedWords.delete(word));
      await device.store.dispatch(deleteRecord(this.recordType, this.id));
    }
  }

  /** Returns undefined when the record does not exist on `device`. */
  private readDraft(device: SimulatedDevice): Draft | undefined {
    const state = device.store.getState();
    const record = selectCallById(state, this.id) ?? selectJournalEntryById(state, this.id);
    if (record === undefined) {
      return undefined;
    }
    const text = 'notes' in record ? record.notes : record.body;
    return { words: text.split(' '), baseUpdatedAt: selectEditBase(state, this.recordType, record) };
  }

  private async saveDraft(device: SimulatedDevice, { words, baseUpdatedAt }: Draft) {
    const { id, recordType } = this;
    const newWord = randomUUID();
    const text = [...words, newWord].join(' ');
    const record =
      recordType === 'calls' ? buildCall({ id, notes: text }) : buildJournalEntry({ id, body: text });
    await device.store.dispatch(saveRecord(recordType, record, { baseUpdatedAt }));
    this.undeletedWords.add(newWord);
  }
}
