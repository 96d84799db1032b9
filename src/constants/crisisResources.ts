export type CrisisContact =
  | { kind: 'call'; number: string }
  | { kind: 'text'; number: string; body?: string }
  | { kind: 'website'; url: string };

type CrisisResource = { name: string; description: string; contacts: readonly CrisisContact[] };

export const EMERGENCY_CONTACT: CrisisContact = { kind: 'call', number: '911' };

export const PRIMARY_CRISIS_RESOURCE: CrisisResource = {
  name: '988 Suicide & Crisis Lifeline',
  description: '24/7. Veterans press 1.\nSpanish: press 2, or text AYUDA.',
  contacts: [
    { kind: 'call', number: '988' },
    { kind: 'text', number: '988' },
  ],
};

/** Bundled, so that the list works offline. A person must confirm every entry before each release. */
export const CRISIS_RESOURCES: readonly CrisisResource[] = [
  PRIMARY_CRISIS_RESOURCE,
  {
    name: 'Safe Call Now',
    description: 'First-responder helpline. Calls only.',
    contacts: [{ kind: 'call', number: '206-459-3020' }],
  },
  {
    name: 'Crisis Text Line',
    description: '24/7. Texts only.',
    contacts: [{ kind: 'text', number: '741741', body: 'HOME' }],
  },
  {
    name: 'The Code Green Campaign',
    description: 'Peer support campaign. Not a crisis line.',
    contacts: [{ kind: 'website', url: 'https://codegreencampaign.org' }],
  },
];
