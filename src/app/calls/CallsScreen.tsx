import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { AnalyticsSegment } from '@/app/analytics/AnalyticsSegment';
import { SkillsSegment } from '@/app/skills/SkillsSegment';
import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { useIsPro } from '@/hooks/billing/useIsPro';

import { MyCallsSegment } from './list/MyCallsSegment';
import type { SegmentProps } from './segment';

type SegmentName = 'myCalls' | 'analytics' | 'skills';

type CallsScreenProps = StaticScreenProps<{ segment?: SegmentName } | undefined>;

const SEGMENTS: readonly (Option<SegmentName> & { Component: ComponentType<SegmentProps> })[] = [
  { value: 'myCalls', label: 'My calls', Component: MyCallsSegment },
  { value: 'analytics', label: 'Analytics', Component: AnalyticsSegment },
  { value: 'skills', label: 'Skills', Component: SkillsSegment },
];

export function CallsScreen({ route }: CallsScreenProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const segment = route.params?.segment ?? 'myCalls';
  const Segment = SEGMENTS.find(({ value }) => value === segment)?.Component ?? MyCallsSegment;

  function selectSegment(nextSegment: SegmentName): void {
    navigation.dispatch(CommonActions.setParams({ segment: nextSegment }));
    // The locked segment stays selected beneath the Paywall, because it links to the free skill history.
    if (nextSegment === 'skills' && !isPro) {
      navigation.navigate('Paywall');
    }
  }

  return (
    <Segment
      segmentControl={
        <SegmentedControl
          label="Calls sections"
          options={SEGMENTS}
          value={segment}
          onChange={selectSegment}
        />
      }
    />
  );
}
