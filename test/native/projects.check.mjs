import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { runExpo } from './runExpo.mjs';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const INFO_PLIST = 'ios/Bydusk/Info.plist';
const APP_ENTITLEMENTS = 'ios/Bydusk/Bydusk.entitlements';
const WIDGET_ENTITLEMENTS = 'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const FORBIDDEN_ANDROID_PERMISSION =
  /BACKGROUND_LOCATION|CONTACTS|RECORD_AUDIO|health|BODY_SENSORS|ACTIVITY_RECOGNITION|CALL_PHONE/;

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

// Prebuild rewrites package.json, so it runs on a copy.
describe('generated native projects', () => {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'bydusk-prebuild-'));
  const resolvePath = (file) => path.join(projectDirectory, file);
  const readText = (file) => fs.readFileSync(resolvePath(file), 'utf8');

  before(() => {
    for (const input of PREBUILD_INPUTS) fs.cpSync(input, resolvePath(input), { recursive: true });
    fs.symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
    runExpo('prebuild', projectDirectory, '--no-install');
  });
  after(() => fs.rmSync(projectDirectory, { recursive: true }));

  it('ios: is entitled to time-sensitive notifications', () => {
    assert.match(readText(APP_ENTITLEMENTS), /usernotifications\.time-sensitive<\/key>\s*<true/);
  });

  it('ios: has no entitlement except push, time-sensitive notifications and the app group', () => {
    assert.deepEqual(findMatches(readText(APP_ENTITLEMENTS), /<key>(.+?)<\/key>/g), [
      'aps-environment',
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  it('ios: has the widget extension target', () => {
    assert.match(
      readText('ios/Bydusk.xcodeproj/project.pbxproj'),
      /name = "?ExpoWidgetsTarget"?;[^}]*product-type\.app-extension/,
    );
  });

  it('ios: shares an app group with the widget extension', () => {
    const [appGroup] = findMatches(readText(APP_ENTITLEMENTS), /<string>(group\..+?)</g);
    assert.ok(readText(WIDGET_ENTITLEMENTS).includes(`<string>${appGroup}</string>`));
  });

  it('ios: supports Live Activities', () => {
    assert.match(readText(INFO_PLIST), /NSSupportsLiveActivities<\/key>\s*<true/);
  });

  it('ios: can ask only for the camera and while-in-use location', () => {
    assert.deepEqual(findMatches(readText(INFO_PLIST), /<key>NS(\w+)UsageDescription/g), [
      'Camera',
      // expo-dev-client uses this to find Metro, and removes it from release builds.
      'LocalNetwork',
      'LocationWhenInUse',
    ]);
  });

  it('android: has no background location, contacts, microphone or health permission', () => {
    // Gradle merges each library's manifest into the app's.
    const manifests = Object.keys(JSON.parse(readText('package.json')).dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((file) => fs.existsSync(file))
      .concat(MANIFEST)
      .map(readText)
      .join('\n');
    const declared = findMatches(manifests, /<uses-permission[^>]*android:name="(.+?)"/g);
    const removed = findMatches(manifests, /android:name="([^"]+)"[^>]*tools:node="remove"/g);
    const requested = declared.filter((name) => !removed.includes(name));

    assert.ok(requested.includes('android.permission.ACCESS_FINE_LOCATION'));
    assert.deepEqual(
      requested.filter((name) => FORBIDDEN_ANDROID_PERMISSION.test(name)),
      [],
    );
  });

  it('android: disables cloud backup', () => {
    assert.match(readText(MANIFEST), /android:allowBackup="false"/);
  });

  it('android: registers the widget', () => {
    assert.match(readText(MANIFEST), /<receiver android:name="[\w.]*\.TripWidget"/);
  });

  it('android: has the notification icon', () => {
    const iconPath = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';
    assert.ok(fs.existsSync(resolvePath(iconPath)));
  });
});
