import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { VitalsTable } from '@/components/calls/VitalsTable';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { Tag } from '@/components/Tag';
import { formatSkillEntry } from '@/lib/calls/formatting';

type CareSectionsProps = { call: Call };

/** Vitals, interventions and notes. A section without content is omitted. */
export function CareSections({ call }: CareSectionsProps): ReactElement {
  return (
    <>
      {call.vital_sets.length > 0 && (
        <Section icon="pulse" title="Vitals">
          <VitalsTable vitalSets={call.vital_sets} />
        </Section>
      )}
      {call.skill_entries.length > 0 && (
        <Section icon="bandage" title="Interventions">
          <Row isWrapping>
            {call.skill_entries.map((entry) => (
              <Tag key={entry.id} label={formatSkillEntry(entry)} />
            ))}
          </Row>
        </Section>
      )}
      {call.notes !== '' && (
        <Section icon="document-text" title="Notes">
          <AppText selectable>{call.notes}</AppText>
        </Section>
      )}
    </>
  );
}
