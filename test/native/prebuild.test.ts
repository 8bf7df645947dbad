import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const plist = require('plist');
const { AndroidConfig } = require('expo/config-plugins');

const MAIN = 'android/app/src/main';
const copy = mkdtempSync(join(tmpdir(), 'hookrow-prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const names = (elements: any[]) => elements.map(({ $ }) => $['android:name']);
const run = (command: string, ...args: string[]) =>
  execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });

beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  run('cli', 'prebuild', '--no-install');
});
afterAll(() => rmSync(copy, { recursive: true }));

describe('iOS', () => {
  test('has a widget extension for the home and lock screens', () => {
    const project = read('ios/Hookrow.xcodeproj/project.pbxproj');
    expect(project).toContain('com.apple.product-type.app-extension');
    expect(project).toContain('app.hookrow.widgets');
    expect(read('ios/ExpoWidgetsTarget/Today.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryRectangular, .accessoryCircular, .accessoryInline]',
    );
  });

  test.each(['Hookrow', 'ExpoWidgetsTarget'])('%s is entitled to the app group alone', (target) => {
    expect(plist.parse(read(`ios/${target}/${target}.entitlements`))).toEqual({
      'com.apple.security.application-groups': ['group.app.hookrow'],
    });
  });

  test('explains only what voice needs, and declares no Live Activities', () => {
    const info = plist.parse(read('ios/Hookrow/Info.plist'));
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
    expect(info.NSSupportsLiveActivities).toBe(false);
  });

  test('has the scheme, the fonts, dark mode and every orientation', () => {
    const info = plist.parse(read('ios/Hookrow/Info.plist'));
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('hookrow');
    expect(info.UIAppFonts).toHaveLength(4);
    expect(info.UIUserInterfaceStyle).toBe('Automatic');
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
  });
});

describe('Android', () => {
  let manifest: any;
  beforeAll(async () => {
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(copy, MAIN, 'AndroidManifest.xml'),
    ));
  });

  test('has both widgets, with their previews and their fonts', () => {
    expect(names(manifest.application[0].receiver)).toEqual(['.widget.TodaySmall', '.widget.TodayMedium']);
    expect(readdirSync(join(copy, MAIN), { recursive: true })).toEqual(
      expect.arrayContaining([
        'java/app/hookrow/widget/TodaySmall.java',
        'java/app/hookrow/widget/TodayMedium.java',
        'res/drawable/todaysmall_preview.png',
        'res/drawable/todaymedium_preview.png',
        'assets/fonts/Figtree_400Regular.ttf',
        'assets/fonts/Figtree_700Bold.ttf',
        'assets/fonts/Figtree_800ExtraBold.ttf',
      ]),
    );
  });

  test('asks only for the network, the microphone and vibration', () => {
    const asked = manifest['uses-permission'].filter(({ $ }: any) => $['tools:node'] !== 'remove');
    expect(names(asked)).toEqual([
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
    ]);
  });

  test('opens hookrow links and can see the on-device recognizer', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    expect(filters.flatMap(({ data = [] }) => data)).toEqual([{ $: { 'android:scheme': 'hookrow' } }]);
    expect(names(manifest.queries.flatMap((query: any) => query.package ?? []))).toContain(
      'com.google.android.as',
    );
  });

  test('has Figtree as one family of four weights', () => {
    expect(read(`${MAIN}/java/app/hookrow/MainApplication.kt`)).toContain('"Figtree", R.font.xml_figtree');
    const weights = read(`${MAIN}/res/font/xml_figtree.xml`).match(/(?<=fontWeight=")\d+/g);
    expect(weights?.sort()).toEqual(['400', '600', '700', '800']);
  });

  test('may store 512 MB', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });
});

test.each([
  ['apple', ['@expo/ui', 'expo-widgets']],
  ['android', []],
])('of the iOS widget libraries, %s links %j', (platform, expected) => {
  const { modules } = JSON.parse(run('autolinking', 'resolve', '--platform', platform, '--json'));
  const linked: string[] = modules.map(({ packageName }: any) => packageName);
  expect(linked).toContain('expo-haptics');
  expect(['@expo/ui', 'expo-widgets'].filter((name) => linked.includes(name))).toEqual(expected);
});
