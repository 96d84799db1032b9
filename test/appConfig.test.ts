import { execFileSync } from 'node:child_process';

import createConfig from '../app.config';

describe('API_URL', () => {
  function readApiUrl(environment: { NODE_ENV: string; API_URL?: string }) {
    jest.replaceProperty(process, 'env', environment);
    return createConfig({ config: { name: 'Tailboard', slug: 'tailboard' } }).extra?.apiUrl;
  }

  afterEach(() => jest.restoreAllMocks());

  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'fails a release build when it is %p',
    (apiUrl) => {
      expect(() => readApiUrl({ NODE_ENV: 'production', API_URL: apiUrl })).toThrow(
        'must be an HTTPS address',
      );
    },
  );

  it('loses surrounding spaces and a trailing slash', () => {
    const apiUrl = readApiUrl({ NODE_ENV: 'production', API_URL: ' https://example.com/api/ ' });

    expect(apiUrl).toBe('https://example.com/api');
  });

  it('is optional for a development build', () => {
    expect(readApiUrl({ NODE_ENV: 'development' })).toBeUndefined();
  });
});

describe('the native settings that the plugins generate', () => {
  let config;

  beforeAll(() => {
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const env = { ...process.env, EXPO_OFFLINE: '1' };
    config = JSON.parse(execFileSync(process.execPath, command, { env, encoding: 'utf8' }));
  });

  it('explain the use of Face ID', () => {
    expect(config.ios.infoPlist.NSFaceIDUsageDescription).toBe(
      'Tailboard uses Face ID to unlock your logbook.',
    );
  });

  it('keep the layout left to right on Android', () => {
    const { resources } = config._internal.modResults.android.strings;

    expect(resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  it('exclude the app from Android backups', () => {
    const [application] = config._internal.modResults.android.manifest.manifest.application;

    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'])(
    'remove %s',
    (permission) => {
      const { manifest } = config._internal.modResults.android.manifest;

      expect(manifest['uses-permission']).toContainEqual({
        $: expect.objectContaining({
          'android:name': `android.permission.${permission}`,
          'tools:node': 'remove',
        }),
      });
    },
  );
});
