import type { ReactElement } from 'react';

import { CrisisBanner } from '@/components/crisis/CrisisBanner';
import { useHasCrisisLanguage } from '@/hooks/drafts/useHasCrisisLanguage';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type DraftCrisisBannerProps = { text: string };

export function DraftCrisisBanner({ text }: DraftCrisisBannerProps): ReactElement | null {
  const hasCrisisLanguage = useHasCrisisLanguage(text);
  useAnnouncement(hasCrisisLanguage ? 'Crisis resources are above your message.' : undefined);

  return hasCrisisLanguage ? <CrisisBanner /> : null;
}
