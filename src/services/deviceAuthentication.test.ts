import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

it.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_available' }, 'failed'],
] as const)('maps %j to %s on a device with only a passcode', async (nativeResult, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue(nativeResult);

  expect(await deviceAuthentication.authenticateOwner('Unlock')).toBe(expectedResult);
});

it('reports a device without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthentication.authenticateOwner('Unlock')).toBe('noPasscode');
});

it('fails closed when the native module rejects', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('MissingActivity'));

  expect(await deviceAuthentication.authenticateOwner('Unlock')).toBe('failed');
});
