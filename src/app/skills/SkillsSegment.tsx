import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SegmentProps } from '@/app/calls/segment';
import { Button } from '@/components/Button';
import { DownloadBoundary } from '@/components/DownloadBoundary';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useIsPro } from '@/hooks/useIsPro';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

import { CompetencyMapSection } from './CompetencyMapSection';
import { LockedSkillsSection } from './LockedSkillsSection';
import { SuggestionsSection } from './SuggestionsSection';

export function SkillsSegment({ segmentControl }: SegmentProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const refresh = useSyncRefresh();

  return (
    <Screen
      title="Calls"
      tint="calls"
      layout="sections"
      subheader={segmentControl}
      refresh={refresh}
      actions={
        isPro && (
          <IconButton
            icon="share-outline"
            label="Skills report"
            onPress={() => navigation.navigate('SkillsReport')}
          />
        )
      }
      footer={
        isPro && <Button label="Log a skill" icon="add" onPress={() => navigation.navigate('SkillForm')} />
      }
    >
      {isPro ? (
        <DownloadBoundary label="Loading your skills">
          <CompetencyMapSection />
          <SuggestionsSection />
        </DownloadBoundary>
      ) : (
        <>
          <LockedSkillsSection />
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
