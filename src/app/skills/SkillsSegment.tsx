import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SegmentProps } from '@/app/calls/segment';
import { LockedSection } from '@/components/billing/LockedSection';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { DownloadBoundary } from '@/components/feedback/DownloadBoundary';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { useIsPro } from '@/hooks/billing/useIsPro';
import { useSyncRefresh } from '@/hooks/data/useSyncRefresh';

import { CompetencyMapSection } from './CompetencyMapSection';
import { SuggestionsSection } from './SuggestionsSection';

export function SkillsSegment({ segmentControl }: SegmentProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const refresh = useSyncRefresh();
  const openReport = (): void => navigation.navigate('SkillsReport');

  return (
    <Screen
      title="Calls"
      tint="calls"
      layout="sections"
      subheader={segmentControl}
      refresh={refresh}
      actions={isPro && <IconButton icon="share-outline" label="Skills report" onPress={openReport} />}
      footer={
        isPro && <Button label="Log a skill" icon="add" onPress={() => navigation.navigate('SkillForm')} />
      }
    >
      {isPro ? (
        <DownloadBoundary label="Loading your skills">
          <CompetencyMapSection />
          <SuggestionsSection />
          <Section isCompact>
            <ListRow
              title="Make a PDF report"
              subtitle="For a preceptor or a new employer"
              leading={<IconTile icon="document-text" />}
              onPress={openReport}
            />
          </Section>
        </DownloadBoundary>
      ) : (
        <>
          <LockedSection feature="skills" />
          <Section isCompact>
            <ListRow
              title="Skill history"
              subtitle="Always free to see and delete"
              leading={<IconTile icon="time" />}
              onPress={() => navigation.navigate('SkillHistory')}
            />
          </Section>
        </>
      )}
    </Screen>
  );
}
