import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { fontFamilies } from '../../src/theme/typography';

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set(text.match(pattern))].sort();
}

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

  test('disables backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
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
