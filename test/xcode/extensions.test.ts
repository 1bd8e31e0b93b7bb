import { findAll, readSwiftCode } from './repositoryFiles';
import { readTarget, targetNames } from './xcodeProject';

// Values of a copy phase's dstSubfolderSpec.
const PLUGINS_DESTINATION = 13;
const PRODUCTS_DESTINATION = 16;

const app = readTarget('Quietline');
const extensionNames = targetNames.filter(name => name !== 'Quietline');

const readCode = (name: string) => readTarget(name).sources.map(readSwiftCode).join('\n');
const listImports = (name: string) => findAll(readCode(name), /^\s*import (\w+)/gm);

test('every target has its own bundle id', () => {
  const bundleIds = targetNames.map(name => readTarget(name).getSetting('PRODUCT_BUNDLE_IDENTIFIER'));

  expect(new Set(bundleIds).size).toBe(targetNames.length);
});

describe.each(extensionNames)('%s', name => {
  const { getSetting } = readTarget(name);

  test('is built before the app', () => {
    expect(app.dependencyNames).toContain(name);
  });

  test("has a bundle id under the app's", () => {
    const suffix = getSetting('PRODUCT_BUNDLE_IDENTIFIER').replace(
      `${app.infoPlist.CFBundleIdentifier}.`,
      '',
    );

    expect(suffix).toMatch(/^[a-z-]+$/);
  });

  test('is built as an extension', () => {
    const keys = ['APPLICATION_EXTENSION_API_ONLY', 'GENERATE_INFOPLIST_FILE', 'SKIP_INSTALL'];

    expect(keys.map(getSetting)).toEqual(['YES', 'YES', 'YES']);
  });

  test('runs without the preview library in Debug, as it does in Release', () => {
    expect(readTarget(name, 'Debug').getSetting('ENABLE_DEBUG_DYLIB')).toBe('NO');
  });

  test('imports no pod', () => {
    expect(listImports(name).filter(module => /^(Expo|React|Quietline)/.test(module))).toEqual([]);
  });
});

describe.each([
  ['QuietlineWidget', 'com.apple.widgetkit-extension'],
  ['QuietlineMonitor', 'com.apple.deviceactivity.monitor-extension'],
  ['QuietlineShieldConfiguration', 'com.apple.ManagedSettingsUI.shield-configuration-service'],
  ['QuietlineShieldAction', 'com.apple.ManagedSettings.shield-action-service'],
])('%s', (name, extensionPoint) => {
  test(`is embedded as a plug-in for ${extensionPoint}`, () => {
    const { productType, infoPlist } = readTarget(name);

    expect(productType).toBe('com.apple.product-type.app-extension');
    expect(infoPlist.NSExtension).toMatchObject({ NSExtensionPointIdentifier: extensionPoint });
    expect(app.listEmbeddedProducts(PLUGINS_DESTINATION)).toContain(`${name}.appex`);
  });
});

test('QuietlineReport is embedded as an ExtensionKit extension', () => {
  const { productType, infoPlist } = readTarget('QuietlineReport');

  expect(productType).toBe('com.apple.product-type.extensionkit-extension');
  expect(infoPlist).not.toHaveProperty('NSExtension');
  expect(infoPlist.EXAppExtensionAttributes).toEqual({
    EXExtensionPointIdentifier: 'com.apple.deviceactivityui.report-extension',
  });
  expect(app.listEmbeddedProducts(PRODUCTS_DESTINATION)).toEqual(['QuietlineReport.appex']);
});

test.each([
  ['QuietlineMonitor', 'DeviceActivityMonitor'],
  ['QuietlineShieldConfiguration', 'ShieldConfigurationDataSource'],
  ['QuietlineShieldAction', 'ShieldActionDelegate'],
])('%s names its %s subclass as the principal class', (name, superclass) => {
  const [className] = findAll(readCode(name), new RegExp(`class (\\w+): ${superclass}\\b`, 'g'));

  expect(readTarget(name).infoPlist.NSExtension).toMatchObject({
    NSExtensionPrincipalClass: `${name}.${className}`,
  });
});

test.each(['Quietline', 'QuietlineWidget', 'QuietlineReport'])('%s has one @main type', name => {
  expect(readCode(name).match(/@main\b/g)).toHaveLength(1);
});

test('the monitor imports no framework that would exceed its 6 MB memory limit', () => {
  const allowedModules = ['DeviceActivity', 'Foundation', 'ManagedSettings', 'os'];

  expect(listImports('QuietlineMonitor').filter(module => !allowedModules.includes(module))).toEqual([]);
});
