import { type ReactElement, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { CallDraft } from '@/lib/calls/callDraft';
import { selectCallDrafts } from '@/store/callDrafts/slice';

import { CallDraftRow } from './CallDraftRow';
import { DiscardDraftSheet } from './DiscardDraftSheet';

function getRowKey({ id, step, fields }: CallDraft): string {
  return [id, step, fields.dispatch_type, fields.occurred_at].join();
}

/** Prevents a render of this list on each keystroke in the wizard. */
function haveSameRows(drafts: readonly CallDraft[], otherDrafts: readonly CallDraft[]): boolean {
  return shallowEqual(drafts.map(getRowKey), otherDrafts.map(getRowKey));
}

/** Renders nothing without a draft. */
export function CallDraftList(): ReactElement | null {
  const drafts = useAppSelector(selectCallDrafts, haveSameRows);
  const [draftToDiscard, setDraftToDiscard] = useState<CallDraft | null>(null);

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section color="calls" isCompact>
      <DividedList>
        {drafts.map((draft) => (
          <CallDraftRow key={draft.id} draft={draft} onDiscard={() => setDraftToDiscard(draft)} />
        ))}
      </DividedList>
      {draftToDiscard && <DiscardDraftSheet draft={draftToDiscard} onClose={() => setDraftToDiscard(null)} />}
    </Section>
  );
}
