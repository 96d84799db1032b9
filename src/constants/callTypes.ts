import type { DispatchType } from '@/api/generated';

import type { IconName } from './icons';

export const CALL_TYPES: Record<DispatchType, { label: string; icon: IconName }> = {
  abdominal_pain: { label: 'Abdominal pain', icon: 'body-outline' },
  allergic_reaction: { label: 'Allergic reaction', icon: 'flower-outline' },
  altered_mental_status: { label: 'Altered mental status', icon: 'help-circle-outline' },
  animal_bite: { label: 'Animal bite', icon: 'paw-outline' },
  assault: { label: 'Assault', icon: 'hand-left-outline' },
  back_pain: { label: 'Back pain', icon: 'accessibility-outline' },
  behavioral: { label: 'Behavioral or psych', icon: 'chatbubbles-outline' },
  bleeding: { label: 'Bleeding', icon: 'water-outline' },
  breathing_problem: { label: 'Breathing problem', icon: 'cloud-outline' },
  burns: { label: 'Burns', icon: 'bonfire-outline' },
  cardiac_arrest: { label: 'Cardiac arrest', icon: 'pulse-outline' },
  chest_pain: { label: 'Chest pain', icon: 'heart-outline' },
  choking: { label: 'Choking', icon: 'restaurant-outline' },
  diabetic_problem: { label: 'Diabetic problem', icon: 'nutrition-outline' },
  drowning: { label: 'Drowning', icon: 'boat-outline' },
  electrocution: { label: 'Electrocution', icon: 'thunderstorm-outline' },
  entrapment: { label: 'Entrapment', icon: 'construct-outline' },
  eye_problem: { label: 'Eye problem', icon: 'eye-outline' },
  fall: { label: 'Fall', icon: 'walk-outline' },
  fire: { label: 'Fire', icon: 'flame-outline' },
  hazmat: { label: 'Hazmat or CO', icon: 'nuclear-outline' },
  headache: { label: 'Headache', icon: 'sad-outline' },
  heart_problem: { label: 'Heart problem', icon: 'fitness-outline' },
  heat_cold_exposure: { label: 'Heat or cold exposure', icon: 'snow-outline' },
  interfacility_transfer: { label: 'Transfer', icon: 'swap-horizontal-outline' },
  intercept: { label: 'Intercept', icon: 'git-merge-outline' },
  intoxication: { label: 'Intoxication', icon: 'wine-outline' },
  lift_assist: { label: 'Lift assist', icon: 'arrow-up-circle-outline' },
  medical_alarm: { label: 'Medical alarm', icon: 'notifications-outline' },
  overdose: { label: 'Overdose or poisoning', icon: 'flask-outline' },
  penetrating_trauma: { label: 'Stabbing or gunshot', icon: 'locate-outline' },
  pregnancy: { label: 'Pregnancy or childbirth', icon: 'woman-outline' },
  seizure: { label: 'Seizure', icon: 'flash-outline' },
  sick_person: { label: 'Sick person', icon: 'thermometer-outline' },
  standby: { label: 'Standby', icon: 'hourglass-outline' },
  stroke: { label: 'Stroke', icon: 'stopwatch-outline' },
  traffic_crash: { label: 'Traffic crash', icon: 'car-outline' },
  traumatic_injury: { label: 'Traumatic injury', icon: 'bandage-outline' },
  unconscious: { label: 'Unconscious or fainting', icon: 'bed-outline' },
  unknown_problem: { label: 'Unknown problem', icon: 'help-outline' },
  welfare_check: { label: 'Welfare check', icon: 'home-outline' },
  other: { label: 'Other', icon: 'ellipsis-horizontal-outline' },
};

export const DISPATCH_TYPES = Object.keys(CALL_TYPES) as DispatchType[];

/** Fills the shortcuts of a user who has logged fewer distinct types than there are shortcuts. */
export const COMMON_DISPATCH_TYPES: readonly DispatchType[] = [
  'chest_pain',
  'breathing_problem',
  'fall',
  'sick_person',
  'traffic_crash',
  'seizure',
];
