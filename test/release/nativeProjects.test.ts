import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';

import { replaceOnce } from '../../plugins/replaceOnce';
import { devDependencies, version } from '../../package.json';

const scratch = mkdtempSync(join(tmpdir(), 'water-station-prebuild-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** The Android and iOS projects that `expo prebuild` writes for a copy of the app's configuration. */
function generate(variant = '') {
  const cwd = join(scratch, variant || 'release');
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    cpSync(name, join(cwd, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'), 'junction');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', WATER_STATION_VARIANT: variant };
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd,
    env,
    stdio: 'pipe',
  });
  return (path: string) => readFileSync(join(cwd, path), 'utf8');
}

/** The folder of each package whose native code the build links, by package name. */
function linkedPackages(platform: 'android' | 'ios'): Record<string, string> {
  const ask = (command: string, target: string) =>
    JSON.parse(
      execFileSync(process.execPath, ['node_modules/expo/bin/autolinking', command, '-p', target, '--json'], {
        encoding: 'utf8',
      }),
    );
  const expoModules = Object.entries<{ path: string }>(
    ask('search', platform === 'ios' ? 'apple' : platform),
  );
  const others = Object.entries<{ root: string }>(ask('react-native-config', platform).dependencies);
  return Object.fromEntries([
    ...expoModules.map(([name, { path }]) => [name, path]),
    ...others.map(([name, { root }]) => [name, root]),
  ]);
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const GRADLE = 'android/app/build.gradle';
const release = generate();
const development = generate('development');
const linked = { android: linkedPackages('android'), ios: linkedPackages('ios') };

/** What is left once Android merges the libraries' manifests into the app's, and drops the blocked. */
function mergedPermissions(appManifest: string): string[] {
  const libraryManifests = Object.values(linked.android)
    .flatMap((folder) =>
      ['main', 'release'].map((set) => join(folder, 'android/src', set, 'AndroidManifest.xml')),
    )
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'));
  expect(libraryManifests.join()).toContain('android.permission.INTERNET');

  const tags = [appManifest, ...libraryManifests].flatMap(
    (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [],
  );
  const nameOf = (tag: string) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1]!;
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !blocked.includes(name)).sort();
}

describe('the release for Android', () => {
  it('may use the camera and vibrate, and nothing else: not the internet', () => {
    expect(mergedPermissions(release(MANIFEST))).toEqual(['CAMERA', 'VIBRATE']);
  });

  it('bundles the reader of QR codes', () => {
    expect(release('android/gradle.properties')).not.toContain('barcode-scanner-enabled=false');
    expect(release('ios/Podfile.properties.json')).not.toContain('barcode-scanner-enabled');
  });

  it('is left out of cloud backup', () => {
    expect(release(MANIFEST)).toContain('android:allowBackup="false"');
  });

  it("is signed with the maintainer's key, never the public debug key", () => {
    const [, releaseType] = /buildTypes \{.*?release \{(.*?)\}/s.exec(release(GRADLE))!;
    expect(releaseType!.match(/signingConfig .*/g)).toEqual(['signingConfig signingConfigs.release']);
    expect(release(GRADLE)).toContain(
      "storeFile = project.file(project.findProperty('WATER_STATION_STORE_FILE'))",
    );
  });

  it('fails to build while that key is not set', () => {
    expect(release(GRADLE)).toMatch(
      /if \(missingKeySettings && graph\.hasTask\(':app:preReleaseBuild'\)\) \{\s+throw new GradleException/,
    );
    expect(release('android/gradle.properties')).not.toContain('WATER_STATION');
  });

  it('is not minified, which would break text recognition', () => {
    expect(release(GRADLE)).toContain("findProperty('android.enableMinifyInReleaseBuilds') ?: false");
    expect(release('android/gradle.properties')).not.toContain('enableMinifyInReleaseBuilds');
  });

  it('keeps the id that installed copies update under, and carries the version', () => {
    expect(release(GRADLE)).toContain("applicationId 'ph.waterstation.ledger'");
    expect(release(GRADLE)).toContain(`versionName "${version}"`);
  });

  it('turns with the tablet, and fetches no updates', () => {
    expect(release(MANIFEST)).toContain('android:screenOrientation="unspecified"');
    expect(release(MANIFEST)).toContain('"expo.modules.updates.ENABLED" android:value="false"');
    expect(linked.android).not.toHaveProperty('expo-updates');
  });
});

describe('the release for iOS', () => {
  const app = (file: string) => release(`ios/WaterStationLedger${file}`);

  it('excludes the ledger and receipts from iCloud backup before the app starts', () => {
    expect(app('/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true\s+try documents\.setResourceValues.*startReactNative/s,
    );
  });

  it('does not open its folder to iCloud Drive or the Files app', () => {
    expect(app('/WaterStationLedger.entitlements')).not.toMatch(/icloud|ubiquity/i);
    expect(app('/Info.plist')).not.toMatch(/UIFileSharingEnabled|RCTAsyncStorageExcludeFromBackup/);
  });

  it('explains the camera and photos by receipts, and asks for no microphone', () => {
    expect(app('/Info.plist')).toMatch(/NSCameraUsageDescription<\/key>\s*<string>[^<]*receipt/);
    expect(app('/Info.plist')).toMatch(/NSPhotoLibraryUsageDescription<\/key>\s*<string>[^<]*receipt/);
    expect(app('/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
  });

  it('does not declare that it has no cipher of its own', () => {
    expect(app('/Info.plist')).not.toContain('ITSAppUsesNonExemptEncryption');
  });

  it('runs on an iPad, under the id that installed copies update under', () => {
    expect(app('.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(app('.xcodeproj/project.pbxproj')).toMatch(/BUNDLE_IDENTIFIER = "?ph\.waterstation\.ledger"?;/);
  });
});

describe('the development build', () => {
  it("is a separate app, so that it cannot replace a station's ledger", () => {
    expect(development(GRADLE)).toContain("applicationId 'ph.waterstation.ledger.dev'");
    expect(development('ios/WaterLedgerDev.xcodeproj/project.pbxproj')).toMatch(
      /BUNDLE_IDENTIFIER = "?ph\.waterstation\.ledger\.dev"?;/,
    );
  });

  it('adds only the internet, to reach the bundler', () => {
    expect(mergedPermissions(development(MANIFEST))).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
    expect(development(MANIFEST)).toContain('android:allowBackup="false"');
  });
});

it.each(['android', 'ios'] as const)('links every package that has native code for %s', (platform) => {
  const native = Object.keys(devDependencies).filter(
    (name) => name !== 'jest-expo' && existsSync(join('node_modules', name, platform)),
  );
  expect(native).toEqual(expect.arrayContaining(['expo-sqlite', '@react-native-ml-kit/text-recognition']));
  expect(Object.keys(linked[platform])).toEqual(expect.arrayContaining(native));
});

describe('a plugin that edits a generated file', () => {
  it('edits it only once', () => {
    const once = replaceOnce('a c', /(?=c)/, 'b ');
    expect([once, replaceOnce(once, /(?=c)/, 'b ')]).toEqual(['a b c', 'a b c']);
  });

  it('stops the prebuild when its place in the template has gone', () => {
    expect(() => replaceOnce('a', /c/, 'b')).toThrow("Expo's template has changed");
  });
});
