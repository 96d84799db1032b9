import type { IconName } from './icons';

export type LegalDocument = {
  title: string;
  heading: string;
  summary: string;
  sections: { icon: IconName; title: string; paragraphs: string[] }[];
};

/** docs/privacy.md states the same facts. Change both together. */
export const PRIVACY_STATEMENT: LegalDocument = {
  title: 'Privacy',
  heading: 'Who can read your logbook',
  summary: 'No other user and no agency. There are two limits to that, and you should know both.',
  sections: [
    {
      icon: 'key',
      title: "The server's operator technically can",
      paragraphs: [
        'Your backup is not end-to-end encrypted. The people who run the Tailboard server could read it in the database, and could see who sent an anonymous support request.',
      ],
    },
    {
      icon: 'briefcase',
      title: 'A court can ask for it',
      paragraphs: [
        "Like a paper diary, a journal can be subject to legal process such as a subpoena. Don't assume that peer support here is legally privileged.",
      ],
    },
    {
      icon: 'server',
      title: 'What the server stores',
      paragraphs: [
        'Your email, name, role, time zone, a hash of your password, your signed-in devices and your plan.',
        'Your saved calls, check-ins, journal, shifts, skills, recaps and companion conversations.',
        'Your communities, posts, messages, support requests, reports and blocks.',
      ],
    },
    {
      icon: 'phone-portrait',
      title: 'What stays on this phone',
      paragraphs: [
        'Drafts and your settings never leave it, and its copy of your logbook is encrypted.',
        'The checks for patient details and crisis language run here. They report nothing to anyone.',
      ],
    },
    {
      icon: 'people',
      title: 'What other people see',
      paragraphs: [
        'A community sees your name, your role and what you post. A shared call has no date, time or notes.',
        'A peer supporter sees what you write to them, and your name unless you stay anonymous.',
        'If you use the companion, its model gets your words and undated call details or totals.',
      ],
    },
    {
      icon: 'eye-off',
      title: 'What Tailboard never does',
      paragraphs: [
        'No ads, trackers or location. No selling your data. No employer view, and no alerts about you.',
      ],
    },
    {
      icon: 'trash',
      title: 'Taking it with you, or deleting it',
      paragraphs: [
        'You can export everything in Settings, for free. Deleting your account removes your records within 30 days. Calls you shared stay in their community, from “Deleted user”.',
      ],
    },
  ],
};

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  heading: 'What you agree to',
  summary: 'Tailboard is a personal logbook and journal for EMS providers and students.',
  sections: [
    {
      icon: 'clipboard',
      title: 'Not a medical record',
      paragraphs: [
        "Tailboard doesn't replace your agency's patient care report. Leave out anything that could identify a patient. The scanner helps, but it can miss things, and privacy law and your agency's policies still apply to you.",
      ],
    },
    {
      icon: 'help-buoy',
      title: 'Not care, and not an emergency service',
      paragraphs: [
        "Patterns, recaps, the companion and peer support are not diagnosis, therapy or clinical advice. Nobody monitors what you write. If it can't wait, use Crisis help or call 911.",
      ],
    },
    {
      icon: 'book',
      title: 'Your entries are yours',
      paragraphs: [
        'You own what you write. You allow Tailboard to store it, sync it to your devices and show what you share to the people you chose.',
      ],
    },
    {
      icon: 'people',
      title: 'In communities and peer support',
      paragraphs: [
        "Harassment, threats, hate, sexual content and patient details are not tolerated. Don't try to identify a patient or an anonymous provider.",
        'You can report content and block people. Content that breaks these terms can be removed, and so can its author.',
      ],
    },
    {
      icon: 'sparkles',
      title: 'Subscriptions',
      paragraphs: [
        'Tailboard Pro is billed by your app store and renews until you cancel there. A free trial becomes a paid plan unless you cancel before it ends. When Pro ends, nothing you logged is deleted.',
      ],
    },
    {
      icon: 'cloud',
      title: 'The service',
      paragraphs: [
        'Tailboard is provided as is, without a warranty, and can change or be unavailable. Keep an export of anything you rely on. You can delete your account at any time.',
      ],
    },
  ],
};
