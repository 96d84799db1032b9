import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import type { SegmentProps } from '@/app/calls/segment';
import { CommunitiesSegment } from '@/app/communities/list/CommunitiesSegment';
import { PeerSupportSegment } from '@/app/support/overview/PeerSupportSegment';
import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';

import { type CrewSection, useCrewUnreadCounts } from './useCrewUnreadCounts';

type CrewScreenProps = StaticScreenProps<{ section?: CrewSection } | undefined>;

const SEGMENTS: readonly (Option<CrewSection> & { Component: ComponentType<SegmentProps> })[] = [
  { value: 'communities', label: 'Communities', Component: CommunitiesSegment },
  { value: 'support', label: 'Peer support', Component: PeerSupportSegment },
];

export function CrewScreen({ route }: CrewScreenProps): ReactElement {
  const navigation = useNavigation();
  const unreadCounts = useCrewUnreadCounts();
  const section = route.params?.section ?? 'communities';
  const Segment = SEGMENTS.find(({ value }) => value === section)?.Component ?? CommunitiesSegment;

  return (
    <Segment
      segmentControl={
        <SegmentedControl
          label="Crew sections"
          options={SEGMENTS.map((segment) => ({ ...segment, hasUnread: unreadCounts[segment.value] > 0 }))}
          value={section}
          onChange={(value) => navigation.dispatch(CommonActions.setParams({ section: value }))}
        />
      }
    />
  );
}
