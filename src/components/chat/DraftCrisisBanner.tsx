import type { ReactElement } from 'react';

import { CrisisBanner } from '@/components/crisis/CrisisBanner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasCrisisLanguage } from '@/hooks/useHasCrisisLanguage';

type DraftCrisisBannerProps = { text: string };

export function DraftCrisisBanner({ text }: DraftCrisisBannerProps): ReactElement | null {
  const hasCrisisLanguage = useHasCrisisLanguage(text);
  useAnnouncement(hasCrisisLanguage ? 'Crisis resources are above your message.' : undefined);

  return hasCrisisLanguage ? <CrisisBanner /> : null;
}
