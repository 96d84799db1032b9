import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { WeeklyRecap } from '@/api/generated';
import { AcuitySection } from '@/components/analytics/AcuitySection';
import { CallTypesSection } from '@/components/analytics/CallTypesSection';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { StatTile } from '@/components/StatTile';
import { formatRecapWeek } from '@/lib/recaps/formatting';

import { ComparisonSection } from './ComparisonSection';

type RecapSectionsProps = { recap: WeeklyRecap; onDeletePress: () => void };

export function RecapSections({ recap, onDeletePress }: RecapSectionsProps): ReactElement {
  const navigation = useNavigation();
  const { stats } = recap;

  return (
    <>
      <Section icon="newspaper" title="Your week">
        <AppText>{recap.summary}</AppText>
        <Row>
          <StatTile value={stats.shift_count} label="Shifts" />
          <StatTile value={stats.skill_count} label="Skills" />
          <StatTile value={stats.check_in_count} label="Check-ins" />
        </Row>
      </Section>
      <ComparisonSection stats={stats} />
      {stats.week.call_count > 0 && (
        <>
          <AcuitySection acuityCounts={stats.acuity_counts} callCount={stats.week.call_count} />
          <CallTypesSection
            callTypeCounts={stats.call_type_counts}
            scopeLabel={formatRecapWeek(recap.week_start)}
          />
        </>
      )}
      <Section isCompact>
        <DividedList>
          <ListRow
            title="All weekly recaps"
            leading={<IconTile icon="albums" />}
            onPress={() => navigation.dispatch(StackActions.popTo('RecapHistory'))}
          />
          <ListRow
            title="Delete recap"
            titleColor="danger"
            leading={<IconTile icon="trash" color="danger" />}
            trailing={null}
            onPress={onDeletePress}
          />
        </DividedList>
      </Section>
    </>
  );
}
