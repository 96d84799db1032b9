import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { OFFSET_COLUMN, summarizeVitalSet } from '@/lib/calls/vitalColumns';
import { toVitalSet, type VitalSetDraft } from '@/lib/calls/vitalSetDraft';

type VitalSetSummaryProps = { vitalSet: VitalSetDraft; setNumber: number; onPress: () => void };

/** The collapsed form of a valid set. */
export function VitalSetSummary({ vitalSet, setNumber, onPress }: VitalSetSummaryProps): ReactElement {
  const values = toVitalSet(vitalSet);
  const offset = OFFSET_COLUMN.formatValue(values);

  return (
    <Card isCompact>
      <ListRow
        title={offset === null ? `Set ${setNumber}` : `At ${offset} min`}
        subtitle={summarizeVitalSet(values) || 'No readings'}
        aria-expanded={false}
        leading={<IconTile text={setNumber} />}
        trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
        onPress={onPress}
      />
    </Card>
  );
}
