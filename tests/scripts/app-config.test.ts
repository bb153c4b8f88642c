import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { AndroidConfig } from 'expo/config-plugins';

/** The native files as they stand once every config plugin has run. */
let native: {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest; gradleProperties: object[] };
  ios: { entitlements: object };
};

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '..', '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  native = JSON.parse(output)._internal.modResults;
});

test('Android does not back the app’s data up to the cloud', () => {
  expect(native.android.manifest.manifest.application?.[0].$['android:allowBackup']).toBe('false');
});

test('Android’s storage cap is 200 MB', () => {
  expect(native.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('Android gets only the permissions that the app uses, and no exact alarm', () => {
  const permissions = native.android.manifest.manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions?.sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('iOS gets no push entitlement', () => {
  expect(native.ios.entitlements).toEqual({});
});
