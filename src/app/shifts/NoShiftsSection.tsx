import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Section } from '@/components/layout/Section';
import { useIsDownloading } from '@/hooks/data/useIsDownloading';

import { AddShiftsSheet } from './AddShiftsSheet';

type NoShiftsSectionProps = { title: string };

export function NoShiftsSection({ title }: NoShiftsSectionProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const isDownloading = useIsDownloading();

  if (isDownloading) {
    return (
      <Section color="shifts">
        <LoadingState label="Loading your shifts" />
      </Section>
    );
  }
  return (
    <Section color="shifts" icon="calendar" title={title}>
      <AppText variant="callout" color="textSecondary">
        Set your rotation once and the year fills itself in.
      </AppText>
      <Button label="Add my shifts" variant="secondary" size="medium" onPress={() => setIsAdding(true)} />
      <AddShiftsSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Section>
  );
}
