import { UNAUTHORIZED_ERROR_CODE } from '../../src/services/ScreenTimeService';
import { readNativeBindings } from './readNativeBindings';
import { readSwiftModules } from './readSwiftModules';
import { readText } from './repositoryFiles';

const { modules, views } = readNativeBindings();
const swiftModules = readSwiftModules();

const findSwiftModule = (name: string) => swiftModules.find(module => module.name === name)!;

test('autolinking lists every Swift module class', () => {
  const config = JSON.parse(readText('modules/quietline-native/expo-module.config.json'));

  expect(new Set(config.apple.modules)).toEqual(new Set(swiftModules.map(module => module.className)));
});

test('TypeScript requires exactly the modules that Swift defines', () => {
  const requiredNames = [...modules, ...views].map(binding => binding.name);

  expect(new Set(requiredNames)).toEqual(new Set(swiftModules.map(module => module.name)));
});

test('Swift throws the error code that TypeScript reads as missing permission', () => {
  expect(readText('modules/quietline-native/ios/Errors/ScreenTimeUnauthorizedException.swift')).toContain(
    `code: String { "${UNAUTHORIZED_ERROR_CODE}" }`,
  );
});

describe.each(modules)('module $name', ({ name, functions, events }) => {
  test('defines the functions that TypeScript declares, with equal parameter counts and asynchrony', () => {
    expect(functions).not.toHaveLength(0);
    expect(new Set(findSwiftModule(name).functions)).toEqual(new Set(functions));
  });

  test('declares and sends the events that TypeScript subscribes to', () => {
    const swiftModule = findSwiftModule(name);

    expect(new Set(swiftModule.events)).toEqual(new Set(events));
    expect(new Set(swiftModule.sentEvents)).toEqual(new Set(events));
  });
});

test.each(views)('view $name accepts the props that TypeScript declares', ({ name, props }) => {
  const swiftModule = findSwiftModule(name);

  expect(swiftModule.hasView).toBe(true);
  expect(new Set([...swiftModule.props, ...swiftModule.events])).toEqual(new Set(props));
});
