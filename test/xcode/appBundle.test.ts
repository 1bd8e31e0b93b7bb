import { readFileSync } from 'node:fs';
import { LAUNCHER_FONTS } from '../../src/constants/fonts';
import { fileExists, readText, resolvePath } from './repositoryFiles';
import { projectText, readTarget } from './xcodeProject';

const ASSETS_DIRECTORY = 'ios/Quietline/Assets.xcassets';

const { infoPlist, resources } = readTarget('Quietline');

test.each(['Quietline', 'QuietlineWidget'])('%s bundles and registers every launcher font', name => {
  const target = readTarget(name);
  const fileNames = Object.values(LAUNCHER_FONTS)
    .flatMap(({ widgetFont }) => (widgetFont.type === 'bundled' ? [`${widgetFont.postScriptName}.ttf`] : []))
    .sort();

  expect(target.infoPlist.UIAppFonts).toEqual(fileNames);
  expect(target.resources).toEqual(expect.arrayContaining(fileNames.map(file => `src/assets/fonts/${file}`)));
});

test("the app registers the scheme of the widget's links", () => {
  expect(readTarget('QuietlineWidget').infoPlist.QuietlineURLScheme).toBe('quietline');
  expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['quietline'] }]);
});

test('the app uses the scene life cycle', () => {
  expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'Quietline.SceneDelegate' }],
    },
  });
  expect(readText('ios/Quietline/SceneDelegate.swift')).toContain(
    'class SceneDelegate: ExpoAppSceneDelegate',
  );
});

test.each(['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd'])(
  'the app has the %s usage string, without which iOS terminates it on access',
  resource => {
    expect(infoPlist[`NS${resource}UsageDescription`]).toContain('Quietline');
  },
);

test('a Debug build sends feedback to the local server', () => {
  expect(readTarget('Quietline', 'Debug').infoPlist.QuietlineFeedbackServerURL).toBe('http://localhost:3000');
});

test('a Release build never sends feedback over plain HTTP', () => {
  expect(infoPlist.QuietlineFeedbackServerURL).toMatch(/^(https:\/\/.+)?$/);
});

test('the bundling phase emits a source map, which keeps debug information out of the bytecode', () => {
  expect(projectText).toMatch(/export SOURCEMAP_FILE=.*react-native-xcode\.sh/);
});

test('the app bundles its privacy manifest and asset catalogue', () => {
  expect(resources).toEqual(
    expect.arrayContaining(['ios/Quietline/PrivacyInfo.xcprivacy', ASSETS_DIRECTORY]),
  );
});

test('the launch screen names assets that exist', () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen as Record<string, string>;

  expect(fileExists(`${ASSETS_DIRECTORY}/${UIColorName}.colorset`)).toBe(true);
  expect(fileExists(`${ASSETS_DIRECTORY}/${UIImageName}.imageset`)).toBe(true);
});

test('the icon is 1024 pixels square and opaque, as App Store Connect requires', () => {
  const png = readFileSync(resolvePath(`${ASSETS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`));
  const rgbColorType = 2;

  const header = { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };

  expect(header).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  expect(png.includes('tRNS')).toBe(false);
});
