import type { CrisisContact } from '@/constants/crisisResources';
import type { IconName } from '@/constants/icons';

export type ContactLink = {
  url: string;
  label: string;
  icon: IconName;
  /** Shown when the device cannot open url. */
  fallback: { instruction: string; address: string };
};

export function buildContactLink(contact: CrisisContact, platform: string): ContactLink {
  switch (contact.kind) {
    case 'call':
      return {
        url: `tel:${contact.number}`,
        label: `Call ${contact.number}`,
        icon: 'call',
        fallback: { instruction: "The call didn't start. From any phone, dial:", address: contact.number },
      };
    case 'text': {
      const { number, body } = contact;
      // iOS reads the message body after "&", and Android after "?".
      const query = body ? `${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}` : '';
      const address = body ? `${body} to ${number}` : number;
      return {
        url: `sms:${number}${query}`,
        label: `Text ${address}`,
        icon: 'chatbubble',
        fallback: { instruction: "Messages didn't open. From any phone, text:", address },
      };
    }
    case 'website':
      return {
        url: contact.url,
        label: 'Open website',
        icon: 'open-outline',
        fallback: { instruction: "The page didn't open. In any browser, go to:", address: contact.url },
      };
  }
}
