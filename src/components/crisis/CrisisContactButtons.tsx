import { type ReactElement, useState } from 'react';
import { Linking, Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import type { CrisisContact } from '@/constants/crisisResources';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { buildContactLink, type ContactLink } from '@/lib/crisis/buildContactLink';

type CrisisContactButtonsProps = {
  contacts: readonly CrisisContact[];
  variant: 'primary' | 'secondary' | 'tonal';
};

export function CrisisContactButtons({ contacts, variant }: CrisisContactButtonsProps): ReactElement {
  const [fallback, setFallback] = useState<ContactLink['fallback']>();
  const links = contacts.map((contact) => buildContactLink(contact, Platform.OS));
  useAnnouncement(fallback && `${fallback.instruction} ${fallback.address}`);

  // Does not consult Linking.canOpenURL, which on Android returns false for links that openURL can open.
  async function openLink(link: ContactLink): Promise<void> {
    try {
      await Linking.openURL(link.url);
    } catch {
      setFallback(link.fallback);
    }
  }

  return (
    <>
      <ButtonRow isEven>
        {links.map((link) => (
          <Button
            key={link.url}
            label={link.label}
            icon={link.icon}
            variant={variant}
            color="danger"
            size="medium"
            onPress={() => openLink(link)}
          />
        ))}
      </ButtonRow>
      {fallback && (
        <View>
          <AppText variant="callout" color="textSecondary" align="center">
            {fallback.instruction}
          </AppText>
          <AppText selectable variant="subheading" align="center">
            {fallback.address}
          </AppText>
        </View>
      )}
    </>
  );
}
