import { type ComponentType, type ReactElement, useState } from 'react';

import type { Option } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';

import { MyCallsSegment } from './list/MyCallsSegment';
import type { SegmentProps } from './segment';

const SEGMENTS: readonly (Option<string> & { Component: ComponentType<SegmentProps> })[] = [
  { value: 'myCalls', label: 'My calls', Component: MyCallsSegment },
];

export function CallsScreen(): ReactElement {
  const [segment, setSegment] = useState('myCalls');
  const Segment = SEGMENTS.find(({ value }) => value === segment)?.Component ?? MyCallsSegment;
  const segmentControl = SEGMENTS.length > 1 && (
    <SegmentedControl label="Calls sections" options={SEGMENTS} value={segment} onChange={setSegment} />
  );

  return <Segment segmentControl={segmentControl} />;
}
