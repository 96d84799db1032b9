import type { Role } from '@/api/generated';

export const ROLE_LABELS: Record<Role, string> = {
  emt: 'EMT',
  aemt: 'AEMT',
  paramedic: 'Paramedic',
  student: 'Student',
  other: 'Other',
};

export const ROLES = Object.keys(ROLE_LABELS) as Role[];
