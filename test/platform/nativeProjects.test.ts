import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { VERSION_PATTERN } from '../../domain/settings/updatePolicy';
import { dependencies, version } from '../../package.json';
import { fontFamilies } from '../../src/theme/typography';

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].sort();
}

test('the version in package.json can be compared with minimumAppVersion', () => {
  expect(version).toMatch(VERSION_PATTERN);
});

test.each([
  ['android/app/build.gradle', /(?<=versionName ")[^"]+/g],
  ['ios/Jiwar.xcodeproj/project.pbxproj', /(?<=MARKETING_VERSION = )[^;]+/g],
])('%s has the version in package.json', (filePath, pattern) => {
  expect(listMatches(readText(filePath), pattern)).toEqual([version]);
});

describe('Android', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  test('declares or removes each permission in the source manifest of a library', () => {
    const permissionPattern = /android\.permission\.\w+/g;
    const libraryManifests = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main`)
      .filter(existsSync)
      .flatMap(directory =>
        readdirSync(directory)
          .filter(name => name.startsWith('AndroidManifest'))
          .map(name => readText(`${directory}/${name}`)),
      );

    expect(listMatches(manifest, permissionPattern)).toEqual(
      expect.arrayContaining(
        listMatches(libraryManifests.join(), permissionPattern),
      ),
    );
  });

  test('leaves the app on Back without disabling the back callback', () => {
    expect(
      readText('android/app/src/main/java/com/jiwar/app/MainActivity.kt'),
    ).toMatch(
      /override fun invokeDefaultOnBackPressed\(\) \{\s*moveTaskToBack\(true\)\s*\}/,
    );
  });

  test('uses a foojay resolver that supports Gradle 9', () => {
    expect(
      readText('node_modules/@react-native/gradle-plugin/settings.gradle.kts'),
    ).toMatch(/foojay-resolver-convention"\)\.version\("[1-9]/);
  });

  test('disables backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test('overrides allowBackup of a library, which would fail the manifest merge', () => {
    expect(manifest).toContain('tools:replace="android:allowBackup"');
  });

  test('the patched picker copies a gallery file once', () => {
    const pickerSource = readText(
      'node_modules/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java',
    );

    expect(
      pickerSource.match(/\w+ = getAppSpecificStorageUri\(/g),
    ).toHaveLength(1);
  });

  test('uses the debug key for only the debug build type', () => {
    const debugKeyUsages = listMatches(
      readText('android/app/build.gradle'),
      /\w+(?= \{[^{}]*signingConfigs\.debug)/g,
    );

    expect(debugKeyUsages).toEqual(['debug']);
  });

  test.each(Object.values(fontFamilies))(
    'bundles the current %s font',
    fontFamily => {
      const bundledFont = readFileSync(
        `android/app/src/main/assets/fonts/${fontFamily}.ttf`,
      );

      expect(
        bundledFont.equals(readFileSync(`src/assets/fonts/${fontFamily}.ttf`)),
      ).toBe(true);
    },
  );
});

describe('iOS', () => {
  const infoPlist = readText('ios/Jiwar/Info.plist');
  const project = readText('ios/Jiwar.xcodeproj/project.pbxproj');
  const sceneDelegate = readText('ios/Jiwar/SceneDelegate.swift');

  test("raises the pods' deployment targets after React Native's hook", () => {
    expect(readText('ios/Podfile')).toMatch(
      /react_native_post_install\(.*\s+raise_deployment_targets\(installer\)/,
    );
  });

  test.each(readdirSync('ios/Jiwar').filter(name => name.endsWith('.swift')))(
    'compiles %s',
    fileName => {
      expect(project).toContain(`/* ${fileName} in Sources */,`);
    },
  );

  test('names the scene delegate in the scene manifest', () => {
    const className = infoPlist.match(
      /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
    )?.[1];

    expect(sceneDelegate).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  test.each([
    ['a link that starts the app', /launchOptions\[\.url\] = url/],
    ['a link to the running app', /openURLContexts.*\s+openLinks\(/],
    ['the window that libraries read', /appDelegate\.window = window/],
  ])('forwards %s from the scene', (_description, pattern) => {
    expect(sceneDelegate).toMatch(pattern);
  });

  test.each(['ar', 'en'])(
    'translates every usage description into %s',
    language => {
      const keyPattern = /NS\w+UsageDescription/g;
      const translations = readText(
        `ios/Jiwar/${language}.lproj/InfoPlist.strings`,
      );

      expect(listMatches(translations, keyPattern)).toEqual(
        listMatches(infoPlist, keyPattern),
      );
    },
  );

  test("exposes the Google map's markers to VoiceOver", () => {
    expect(
      readText(
        'node_modules/react-native-maps/ios/AirGoogleMaps/AIRGoogleMap.mm',
      ),
    ).toContain('self.accessibilityElementsHidden = NO;');
  });

  test('dismisses a modal together with the picker that it presents', () => {
    expect(
      readText(
        'node_modules/react-native/React/Fabric/Mounting/ComponentViews/Modal/RCTModalHostViewComponentView.mm',
      ),
    ).toContain('.presentingViewController dismissViewControllerAnimated:');
  });

  test('allows no cleartext traffic in a release', () => {
    expect(infoPlist).not.toMatch(/NSAllows\w+<\/key>\s*<true/);
  });

  test.each(Object.values(fontFamilies))('bundles the %s font', fontFamily => {
    expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
    expect(project).toContain(`/* ${fontFamily}.ttf in Resources */,`);
  });

  test('has an app icon without an alpha channel', () => {
    const colorTypeOffset = 25;
    const rgbColorType = 2;
    const icon = readFileSync(
      'ios/Jiwar/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );

    expect(icon[colorTypeOffset]).toBe(rgbColorType);
  });
});
