/** One element per day of the cycle: true where a shift starts. */
export type DayPattern = boolean[];

type RotationPreset = { label: string; description: string; dayPattern: DayPattern; shiftHours: number };

function parseDayPattern(digits: string): DayPattern {
  return [...digits].map((digit) => digit === '1');
}

export const ROTATION_CODES = [
  '24_48',
  '24_72',
  '48_96',
  'kelly_9_day',
  'pitman_2_2_3',
  '4_on_4_off',
  'custom',
] as const;

export type RotationCode = (typeof ROTATION_CODES)[number];

export const ROTATION_PRESETS: Record<RotationCode, RotationPreset> = {
  '24_48': {
    label: '24/48',
    description: '1 on, 2 off',
    dayPattern: parseDayPattern('100'),
    shiftHours: 24,
  },
  '24_72': {
    label: '24/72',
    description: '1 on, 3 off',
    dayPattern: parseDayPattern('1000'),
    shiftHours: 24,
  },
  '48_96': {
    label: '48/96',
    description: '2 on, 4 off',
    dayPattern: parseDayPattern('110000'),
    shiftHours: 24,
  },
  kelly_9_day: {
    label: 'Kelly',
    description: '9-day cycle',
    dayPattern: parseDayPattern('101010000'),
    shiftHours: 24,
  },
  pitman_2_2_3: {
    label: 'Pitman',
    description: '2-2-3',
    dayPattern: parseDayPattern('11001110011000'),
    shiftHours: 12,
  },
  '4_on_4_off': {
    label: '4/4',
    description: '4 on, 4 off',
    dayPattern: parseDayPattern('11110000'),
    shiftHours: 12,
  },
  custom: {
    label: 'My own cycle',
    description: 'Tap out the days you work',
    dayPattern: parseDayPattern('0000000'),
    shiftHours: 12,
  },
};

export const CYCLE_LENGTH_LIMITS = { min: 2, max: 56 };

export const ROTATION_MONTH_COUNTS = [1, 3, 6, 12];
