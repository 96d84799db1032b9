import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SectionBand } from '@/components/layout/SectionBand';
import { ListRow } from '@/components/lists/ListRow';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatSkillEntry, joinDetails } from '@/lib/calls/formatting';
import { describeLoggedSkill } from '@/lib/skills/formatting';
import type { LoggedSkill } from '@/lib/skills/skillLog';
import { selectRecordSyncStatus } from '@/store/sync/selectors';

type SkillHistoryRowProps = { skill: LoggedSkill; onPress: (skill: LoggedSkill) => void };

function getIcon({ entry, call, isSimulated }: LoggedSkill): IconName {
  if (entry.success !== null) {
    return entry.success ? 'checkmark' : 'close';
  }
  if (call) {
    return 'pulse';
  }
  return isSimulated ? 'school' : 'person';
}

function getIconColor({ entry, isSimulated }: LoggedSkill): ColorName {
  if (entry.success === false) {
    return 'textSecondary';
  }
  return isSimulated ? 'accent' : 'calls';
}

export function SkillHistoryRow({ skill, onPress }: SkillHistoryRowProps): ReactElement {
  const today = useToday();
  const isRejected = useAppSelector(
    (state) => selectRecordSyncStatus(state, 'skill_entries', skill.id) === 'rejected',
  );
  const title = formatSkillEntry(skill.entry);
  const subtitle = joinDetails([describeLoggedSkill(skill, today), isRejected && "Couldn't be backed up"]);

  return (
    <SectionBand>
      <ListRow
        title={title}
        subtitle={subtitle}
        aria-label={joinDetails([title, subtitle])}
        leading={
          isRejected ? (
            <IconTile icon="alert-circle" color="danger" />
          ) : (
            <IconTile icon={getIcon(skill)} color={getIconColor(skill)} />
          )
        }
        trailing={<Icon name="ellipsis-horizontal" size={18} color="textSecondary" />}
        onPress={() => onPress(skill)}
      />
    </SectionBand>
  );
}
