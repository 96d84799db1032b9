import { TASK_OPTIONS } from '@/app/navigation/screenOptions';

import { ShiftFormScreen } from './form/ShiftFormScreen';
import { RotationScreen } from './rotation/RotationScreen';

export const SHIFTS_SCREENS = {
  ShiftForm: { screen: ShiftFormScreen, options: TASK_OPTIONS },
  Rotation: { screen: RotationScreen, options: TASK_OPTIONS },
};
