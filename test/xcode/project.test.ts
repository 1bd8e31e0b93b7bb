import { fileExists, findAll, listFiles, readSwiftCode, readText } from './repositoryFiles';
import { objectIds, projectText, readTarget, referencedFilePaths, targetNames } from './xcodeProject';

const MODULE_DIRECTORY = 'modules/quietline-native/ios';
const TYPE_DECLARATION = /^(?:final |public )*(?:struct|enum|class|protocol|typealias|func) (\w+)/gm;

const app = readTarget('Quietline');

describe('project', () => {
  test('holds the app and its five extensions', () => {
    expect(targetNames).toEqual([
      'Quietline',
      'QuietlineWidget',
      'QuietlineMonitor',
      'QuietlineShieldConfiguration',
      'QuietlineShieldAction',
      'QuietlineReport',
    ]);
  });

  test('defines every object that it references', () => {
    const referencedIds = findAll(projectText, /\b([0-9A-F]{24})\b/g);

    expect(new Set(referencedIds)).toEqual(new Set(objectIds));
  });

  test('references only files that exist', () => {
    expect(referencedFilePaths).toContain('ios/Quietline/AppDelegate.swift');
    expect(referencedFilePaths.filter(filePath => !fileExists(filePath))).toEqual([]);
  });

  test('has a shared scheme that runs the app with the StoreKit configuration', () => {
    const scheme = readText('ios/Quietline.xcodeproj/xcshareddata/xcschemes/Quietline.xcscheme');

    expect(new Set(findAll(scheme, /BlueprintIdentifier = "(\w+)"/g))).toEqual(new Set([app.id]));
    expect(scheme).toContain('identifier = "../Quietline.storekit"');
    expect(referencedFilePaths).toContain('ios/Quietline.storekit');
  });

  test('has the deployment target of the Podfile and the podspec', () => {
    const quotedVersion = `'${app.getSetting('IPHONEOS_DEPLOYMENT_TARGET')}'`;

    expect(readText('ios/Podfile')).toContain(`deployment_target = ${quotedVersion}`);
    expect(readText(`${MODULE_DIRECTORY}/QuietlineNative.podspec`)).toContain(`ios: ${quotedVersion}`);
  });

  test('installs pods only in the app', () => {
    expect(findAll(readText('ios/Podfile'), /^\s*target '(\w+)'/gm)).toEqual(['Quietline']);
  });
});

describe.each(targetNames)('%s', name => {
  const target = readTarget(name);
  const code = target.sources.map(readSwiftCode).join('\n');

  test('compiles every Swift file in its directory, once', () => {
    const directory = `ios/${target.getSetting('INFOPLIST_FILE').split('/')[0]}`;

    const ownSources = target.sources.filter(filePath => filePath.startsWith(`${directory}/`));

    expect(ownSources.sort()).toEqual(listFiles(directory, /\.swift$/));
  });

  test('compiles the declaration of every shared symbol that it uses', () => {
    // The app gets the module's files through the pod instead.
    const omittedFiles = name === 'Quietline' ? [] : listFiles(MODULE_DIRECTORY, /\.swift$/);
    const compiledSymbols = findAll(code, /(?:struct|enum|class|protocol|typealias|func) (\w+)/g);

    const missingSymbols = omittedFiles
      .filter(filePath => !target.sources.includes(filePath))
      .flatMap(filePath => findAll(readSwiftCode(filePath), TYPE_DECLARATION))
      .filter(symbol => !compiledSymbols.includes(symbol) && new RegExp(`\\b${symbol}\\b`).test(code));

    expect(missingSymbols).toEqual([]);
  });

  test('defines every Info.plist key that its code reads', () => {
    const podFiles = name === 'Quietline' ? listFiles(MODULE_DIRECTORY, /\.swift$/) : [];
    const linkedCode = code + podFiles.map(readSwiftCode).join('\n');

    const keys = findAll(linkedCode, /forInfoDictionaryKey: "(\w+)"/g);

    expect(Object.keys(target.infoPlist)).toEqual(expect.arrayContaining(keys));
  });

  test.each(['Debug', 'Release'])('shares the App Group, versions and devices in %s', configurationName => {
    const { entitlements, getSetting } = readTarget(name, configurationName);

    expect(entitlements['com.apple.security.application-groups']).toEqual(['group.app.quietline']);
    expect(getSetting('MARKETING_VERSION')).toBe(JSON.parse(readText('package.json')).version);
    expect(getSetting('CURRENT_PROJECT_VERSION')).toBe(app.infoPlist.CFBundleVersion);
    expect(getSetting('IPHONEOS_DEPLOYMENT_TARGET')).toBe('17.4');
    expect(getSetting('TARGETED_DEVICE_FAMILY')).toBe('1');
  });

  test('has the Family Controls entitlement, unless it is the widget', () => {
    expect('com.apple.developer.family-controls' in target.entitlements).toBe(name !== 'QuietlineWidget');
  });
});
