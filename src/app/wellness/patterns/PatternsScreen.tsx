import { groups } from 'd3-array';
import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Divider } from '@/components/layout/Divider';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { HISTORY_DAY_COUNT, MIN_GROUP_DAY_COUNT, PATTERN_CONDITIONS } from '@/constants/patterns';
import { useToday } from '@/hooks/dates/useNow';
import { useAppSelector } from '@/hooks/useAppSelector';
import { describeInconclusiveCondition } from '@/lib/wellness/describeFindings';
import { selectPatternReport } from '@/store/wellness/selectors';

import { PatternMeans } from './PatternMeans';

export function PatternsScreen(): ReactElement {
  const today = useToday();
  const { patterns, inconclusiveConditions } = useAppSelector((state) => selectPatternReport(state, today));

  return (
    <Screen
      title="Patterns"
      subtitle={`Last ${HISTORY_DAY_COUNT} days`}
      leading="back"
      tint="wellness"
      layout="sections"
    >
      {groups(patterns, ({ condition }) => condition).map(([condition, conditionPatterns]) => (
        <Section
          key={condition}
          icon={PATTERN_CONDITIONS[condition].icon}
          title={PATTERN_CONDITIONS[condition].title}
        >
          {conditionPatterns.map((pattern, index) => (
            <Fragment key={pattern.rating}>
              {index > 0 && <Divider />}
              <PatternMeans pattern={pattern} />
            </Fragment>
          ))}
        </Section>
      ))}
      {inconclusiveConditions.length > 0 && (
        <Section icon="hourglass" title="No pattern yet" isCompact>
          <DividedList>
            {inconclusiveConditions.map((result) => (
              <ListRow
                key={result.condition}
                title={PATTERN_CONDITIONS[result.condition].title}
                subtitle={describeInconclusiveCondition(result)}
                leading={<IconTile icon={PATTERN_CONDITIONS[result.condition].icon} />}
              />
            ))}
          </DividedList>
        </Section>
      )}
      <Section icon="information-circle" title="How to read these">
        <AppText variant="callout" color="textSecondary">
          A pattern shows that two things go together, not that one causes the other. It appears once you have
          rated mood, stress or energy on at least {MIN_GROUP_DAY_COUNT} days of each kind, and the difference
          is at least half a point and unlikely to be chance. It&apos;s all worked out on this phone.
        </AppText>
      </Section>
    </Screen>
  );
}
