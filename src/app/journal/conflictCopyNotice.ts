export const CONFLICT_COPY_NOTICE = {
  icon: 'copy-outline',
  color: 'calls',
  label: 'Recovered from another device',
} as const;
