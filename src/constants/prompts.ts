import type { IconName } from './icons';

export const PROMPT_THEME_NAMES = ['tough_call', 'end_of_shift', 'team', 'week'] as const;

export type PromptTheme = (typeof PROMPT_THEME_NAMES)[number];

export type Prompt = { id: string; theme: PromptTheme; text: string; pro_only: boolean };

/** isPersonal: the theme's entries describe the user's crew and life instead of patients. */
export const PROMPT_THEMES: Record<PromptTheme, { label: string; icon: IconName; isPersonal: boolean }> = {
  tough_call: { label: 'Tough call', icon: 'pulse', isPersonal: false },
  end_of_shift: { label: 'End of shift', icon: 'moon-outline', isPersonal: false },
  team: { label: 'Team', icon: 'people-outline', isPersonal: true },
  week: { label: 'Week', icon: 'calendar-outline', isPersonal: true },
};

/** Saved entries refer to a prompt by its theme and number, so a number is never reused for another question. */
const PROMPT_TEXTS: Record<PromptTheme, Record<number, string>> = {
  tough_call: {
    1: 'Which detail of that call has stayed with you?',
    2: 'Which decision do you keep rerunning, and what did you know when you made it?',
    3: 'Who have you told about that call, and how did it go?',
    4: "What can you see about that call now that you couldn't on scene?",
    5: 'What had already happened before the tones dropped?',
    6: 'What was true about that call that had no box on the report?',
    7: 'What did you picture on the way there, and what did you walk into?',
    8: 'Did anything on that scene look like your own life?',
    9: 'If your partner had run it exactly as you did, what would you tell them?',
    10: 'What did you say to the family, and what do you wish you had said?',
    11: 'What did your body do once you were back in service?',
    12: 'Is there a street, a sound or a call type you brace for now?',
  },
  end_of_shift: {
    1: 'What stays at the station, and what is coming home with you?',
    2: 'When in the shift did you start running low, and how did it show?',
    3: 'What did this shift cost you outside of work?',
    4: 'Which routine call turned out to be worth the trip?',
    5: 'What needs to happen between now and sleep?',
    6: 'What did you catch today that you would have missed as a new hire?',
    7: 'Which call ended at handoff for everyone but you?',
    8: 'What did you put off because the next call came in?',
    9: "Who needed something today that you don't carry on the truck?",
    10: 'When someone asks how work was, what will you leave out?',
    11: "What made you laugh that wouldn't translate at home?",
    12: 'How alert were you on the last call, and for the drive home?',
  },
  team: {
    1: 'What did your partner do that made the shift easier?',
    2: 'What would a student pick up from riding with you?',
    3: 'Which handoff got under your skin, and how did it look from their side?',
    4: 'What did you almost say on scene, and what stopped you?',
    5: "Who on your crew hasn't seemed like themselves?",
    6: 'Who do you become with different partners?',
    7: 'When did station humor help, and when did it end a real conversation?',
    8: 'What feedback stung, and which part of it was fair?',
    9: 'Whose slack are you picking up, and do they know?',
    10: 'The last time nobody was clearly running the scene, what did you do?',
    11: 'What do you wish dispatch or your supervisor could see from the cab?',
    12: "How would your partner know that you weren't okay?",
  },
  week: {
    1: 'How much of this week was work, and which hour was yours?',
    2: 'What did you do with the slow stretches this week?',
    3: 'How long did your last real break stay with you?',
    4: 'How did you eat and sleep around your shifts?',
    5: 'Of all the calls this week, which will you remember in a year?',
    6: 'What was behind your last yes to overtime?',
    7: 'Which version of you did the people at home get this week?',
    8: 'Where did you catch yourself sizing up a scene off duty?',
    9: 'What did you lean on to stay awake or to come down, and how often?',
    10: 'What used to get to you that barely registered this week?',
    11: 'Which skill felt rusty, and where could you practice it?',
    12: 'If every week ran like this one, how long could you do the job?',
  },
};

const FREE_PROMPTS_PER_THEME = 5;

export const PROMPTS: readonly Prompt[] = PROMPT_THEME_NAMES.flatMap((theme) =>
  Object.entries(PROMPT_TEXTS[theme]).map(([promptNumber, text]) => ({
    id: `${theme}_${promptNumber}`,
    theme,
    text,
    pro_only: Number(promptNumber) > FREE_PROMPTS_PER_THEME,
  })),
);

/** The free prompts that the app suggests right after a call, and on the day of a follow-up. */
export const AFTER_CALL_PROMPT_ID = 'tough_call_1';
export const FOLLOW_UP_PROMPT_ID = 'tough_call_4';
