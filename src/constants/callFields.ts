import type { Disposition, SafetyFlag, Setting, Sex } from '@/api/generated';

import type { IconName } from './icons';

export const PRIORITY_LEVELS: readonly { value: number; label: string; shortLabel?: string }[] = [
  { value: 1, label: 'Critical' },
  { value: 2, label: 'Emergent' },
  { value: 3, label: 'Lower acuity', shortLabel: 'Lower' },
  { value: 4, label: 'Non-acute' },
];

export const ACUITY_LEVELS = [
  { value: 1, label: 'Critical', color: 'acuity1' },
  { value: 2, label: 'Emergent', color: 'acuity2' },
  { value: 3, label: 'Urgent', color: 'acuity3' },
  { value: 4, label: 'Less urgent', color: 'acuity4' },
  { value: 5, label: 'Minor', color: 'acuity5' },
] as const;

export type AcuityLevel = (typeof ACUITY_LEVELS)[number];

/** The first year of each decade. The last band has no upper bound. */
export const AGE_BANDS = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90] as const;

export const SETTINGS: Record<Setting, { label: string; icon: IconName }> = {
  home: { label: 'Home', icon: 'home-outline' },
  street: { label: 'Street', icon: 'car-outline' },
  care_facility: { label: 'Care facility', icon: 'bed-outline' },
  medical_facility: { label: 'Medical facility', icon: 'business-outline' },
  workplace: { label: 'Workplace', icon: 'briefcase-outline' },
  school: { label: 'School', icon: 'school-outline' },
  public_place: { label: 'Public place', icon: 'storefront-outline' },
  outdoors: { label: 'Outdoors', icon: 'trail-sign-outline' },
  other: { label: 'Other', icon: 'ellipsis-horizontal-outline' },
};

export const SETTING_VALUES = Object.keys(SETTINGS) as Setting[];

export const SAFETY_FLAG_LABELS: Record<SafetyFlag, string> = {
  violence: 'Violence',
  weapon: 'Weapon',
  traffic: 'Traffic',
  hazmat: 'Hazmat',
  infection_exposure: 'Infection exposure',
  fire: 'Fire',
  weather: 'Weather',
  animal: 'Animal',
  difficult_access: 'Difficult access',
};

export const SAFETY_FLAGS = Object.keys(SAFETY_FLAG_LABELS) as SafetyFlag[];

export const SEX_LABELS: Record<Sex, string> = { female: 'Female', male: 'Male', unknown: 'Unknown' };

export const SEXES = Object.keys(SEX_LABELS) as Sex[];

export const DISPOSITION_LABELS: Record<Disposition, string> = {
  transported: 'Transported',
  refused: 'Refused',
  treated_and_released: 'Treated and released',
  transferred_care: 'Transferred care',
  cancelled: 'Canceled',
  no_patient: 'No patient',
  deceased: 'Deceased',
};

export const DISPOSITION_ICONS: Record<Disposition, IconName> = {
  transported: 'navigate-outline',
  refused: 'hand-left-outline',
  treated_and_released: 'bandage-outline',
  transferred_care: 'swap-horizontal-outline',
  cancelled: 'arrow-undo-outline',
  no_patient: 'person-remove-outline',
  deceased: 'rose-outline',
};

export const DISPOSITIONS = Object.keys(DISPOSITION_LABELS) as Disposition[];
