import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Call } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/feedback/Banner';
import { Section } from '@/components/layout/Section';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectHasTextDraft } from '@/store/textDrafts/slice';

type ReflectionSectionProps = { call: Call };

export function ReflectionSection({ call }: ReflectionSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const hasDraft = useAppSelector((state) => selectHasTextDraft(state, `reflection:${call.id}`));

  if (call.reflection === '' && !hasDraft) {
    return null;
  }
  return (
    <Section color="wellness" icon="book" title="Reflection">
      {hasDraft && (
        <Banner
          icon="phone-portrait-outline"
          color="warning"
          title="Not backed up yet"
          message="Your latest writing stays on this phone until you review and save it."
          action={{
            label: 'Open the draft',
            onPress: () => navigation.navigate('Reflection', { callId: call.id }),
          }}
        />
      )}
      {call.reflection !== '' && <AppText selectable>{call.reflection}</AppText>}
    </Section>
  );
}
