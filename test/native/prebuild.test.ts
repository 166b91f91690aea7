import fs from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { PROJECT_DIRECTORY } from './localModules';
import { runCommand } from './runCommand';
import { createTemporaryDirectory } from './temporaryDirectory';

const ALL_ORIENTATIONS = [
  'UIInterfaceOrientationPortrait',
  'UIInterfaceOrientationPortraitUpsideDown',
  'UIInterfaceOrientationLandscapeLeft',
  'UIInterfaceOrientationLandscapeRight',
];

// Prebuild rewrites package.json, so it runs on a copy.
const copyDirectory = createTemporaryDirectory();

function readGeneratedFile(fileName) {
  return fs.readFileSync(path.join(copyDirectory, fileName), 'utf8');
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'index.ts', 'assets', 'modules', 'plugins']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(copyDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(copyDirectory, 'node_modules'),
  );
  runCommand('expo', ['prebuild', '--no-install'], { cwd: copyDirectory });
});

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readGeneratedFile('ios/Rowtone/Info.plist'));
  const readEntitlements = () => plist.parse(readGeneratedFile('ios/Rowtone/Rowtone.entitlements'));

  test('targets iPhone and iPad', () => {
    const project = readGeneratedFile('ios/Rowtone.xcodeproj/project.pbxproj');
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists every orientation in %s',
    (key) => {
      expect(readInfoPlist()[key]).toEqual(expect.arrayContaining(ALL_ORIENTATIONS));
    },
  );

  test('allows split view', () => {
    expect(readInfoPlist().UIRequiresFullScreen).toBe(false);
  });

  test('plays in the background', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio']);
  });

  test.each(['NSMicrophoneUsageDescription', 'NSLocalNetworkUsageDescription'])(
    'has its own text for %s',
    (key) => {
      expect(readInfoPlist()[key]).toContain('Rowtone');
    },
  );

  test('declares the Inter-App Audio generator', () => {
    expect(readInfoPlist()).toMatchObject({
      CFBundleDisplayName: 'Rowtone',
      AudioComponents: [{ type: 'aurg' }],
    });
  });

  test('opens .mod files', () => {
    const [declaration] = readInfoPlist().UTImportedTypeDeclarations;
    expect(declaration.UTTypeTagSpecification['public.filename-extension']).toEqual(['mod']);
  });

  test("has only entitlements that sign without Apple's approval", () => {
    expect({ ...readEntitlements() }).toEqual({ 'inter-app-audio': true });
  });
});

describe('the Android manifest', () => {
  let manifest;

  beforeAll(async () => {
    manifest = await XML.parseXMLAsync(
      readGeneratedFile('android/app/src/main/AndroidManifest.xml'),
    );
  });

  test('allows every orientation', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
  });

  test('keeps the activity when a keyboard connects', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('does not mirror the layout', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    expect(application.$['android:supportsRtl']).toBe('false');
  });

  test("has no rule that excludes the Library from the system's backup", () => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
    const backupEntries = Object.entries(attributes).filter(([name]) => /Backup|Rules/.test(name));
    expect(backupEntries).toEqual([['android:allowBackup', 'true']]);
  });

  test.each([
    'RECORD_AUDIO',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
    'POST_NOTIFICATIONS',
    'INTERNET',
  ])('requests %s', (name) => {
    expect(AndroidConfig.Permissions.getPermissions(manifest)).toContain(
      `android.permission.${name}`,
    );
  });
});

describe('the Android activity', () => {
  const readActivity = () =>
    readGeneratedFile('android/app/src/main/java/app/rowtone/MainActivity.kt');

  test('discards a repeated launch intent before any library reads it', () => {
    expect(readActivity()).toMatch(/fun onCreate\(.*makeMainActivity.*super\.onCreate\(null\)/s);
  });

  test('keeps an intent that arrives before JavaScript has loaded', () => {
    expect(readActivity()).toMatch(/fun onNewIntent\(.*\s+setIntent\(intent\)/);
  });
});
