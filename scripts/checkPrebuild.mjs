// Runs `expo prebuild` on a temporary copy of the app, and checks that the native projects hold
// every widget and the share target. It needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const WIDGET_NAMES = [
  'PinnedNote',
  'RecentList',
  'RemindersDay',
  'RemindersWeek',
  'RemindersMonth',
];
const APP_GROUP = 'group.app.inkfold.notes';
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'extensions.config.json', 'assets'];

const rootDirectory = join(import.meta.dirname, '..');
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'inkfold-prebuild-'));
const projectDirectory = join(temporaryDirectory, 'apps/mobile');

function runPrebuild() {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(rootDirectory, 'apps/mobile', name), join(projectDirectory, name), {
      recursive: true,
    });
  }
  for (const path of ['node_modules', 'apps/mobile/node_modules']) {
    if (existsSync(join(rootDirectory, path)))
      symlinkSync(join(rootDirectory, path), join(temporaryDirectory, path));
  }
  execFileSync(join(rootDirectory, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}

function assertFileContains(path, ...expectedTexts) {
  const content = readFileSync(join(projectDirectory, path), 'utf8');
  for (const text of expectedTexts)
    assert(content.includes(text), `${path} does not contain "${text}"`);
}

function checkAndroidProject() {
  const mainDirectory = 'android/app/src/main';
  const manifestPath = `${mainDirectory}/AndroidManifest.xml`;
  const packageDirectory = `${mainDirectory}/java/app/inkfold/notes`;
  for (const name of WIDGET_NAMES) {
    const resourceName = name.toLowerCase();
    assertFileContains(manifestPath, `android:name=".widget.${name}" android:exported="false"`);
    assertFileContains(`${packageDirectory}/widget/${name}.java`, `class ${name} `);
    assertFileContains(`${mainDirectory}/res/drawable/${resourceName}_preview.png`, 'PNG');
    assertFileContains(
      `${mainDirectory}/res/xml/widgetprovider_${resourceName}.xml`,
      'android:resizeMode="horizontal|vertical"',
    );
  }
  assertFileContains(
    `${mainDirectory}/res/xml/widgetprovider_pinnednote.xml`,
    'android:configure=',
  );
  assertFileContains(
    `${packageDirectory}/WidgetConfigurationActivity.java`,
    'class WidgetConfigurationActivity',
  );
  assertFileContains(
    manifestPath,
    '"android.intent.action.SEND"',
    '"android.intent.action.SEND_MULTIPLE"',
  );
  assertFileContains(
    `${mainDirectory}/res/values/strings.xml`,
    '"share_into_scheme" translatable="false">inkfold<',
  );
  // Without patches/react-native-android-widget, any app could read the widgets' bitmaps.
  assertFileContains(
    '../../node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java',
    'if (!hasAccessToken(getContext(), uri))',
  );
}

function checkIosProject() {
  const widgetDirectory = 'ios/ExpoWidgetsTarget';
  const projectPath = 'ios/Inkfold.xcodeproj/project.pbxproj';
  for (const name of WIDGET_NAMES) {
    assertFileContains(
      `${widgetDirectory}/${name}.swift`,
      `struct ${name}: Widget`,
      '.systemLarge',
    );
    assertFileContains(`${widgetDirectory}/index.swift`, `${name}()`);
    assertFileContains(projectPath, `${name}.swift in `);
  }
  assertFileContains(
    projectPath,
    'ShareIntoViewController.swift in ',
    'ExpoWidgetsTarget.appex in ',
    'expo-sharing-extension.appex in ',
  );
  // The share extension crashes unless this value is a string.
  assert.match(
    readFileSync(join(projectDirectory, 'ios/expo-sharing-extension/Info.plist'), 'utf8'),
    /<key>MainTargetUrlScheme<\/key>\s*<string>inkfold<\/string>/,
  );
  for (const target of ['Inkfold', 'ExpoWidgetsTarget', 'expo-sharing-extension']) {
    assertFileContains(`ios/${target}/${target}.entitlements`, APP_GROUP);
  }
}

try {
  runPrebuild();
  checkAndroidProject();
  checkIosProject();
  console.log(
    `Prebuild wrote ${WIDGET_NAMES.length} widgets and the share target for Android and iOS.`,
  );
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
