import { findAll, listFiles, readSwiftCode } from './repositoryFiles';

const FUNCTION_DEFINITION = /\b(Async)?Function\("(\w+)"\) \{\s*(?:\(([^)]*)\))?/g;

/** `name(parameterCount)`, prefixed with `async` for a function that returns a promise. */
export const formatSignature = (name: string, parameterCount: number, isAsync: boolean) =>
  `${isAsync ? 'async ' : ''}${name}(${parameterCount})`;

function countParameters(parameterList: string) {
  // A dictionary type has a colon of its own.
  return parameterList.replace(/\[.*?\]/g, '').split(':').length - 1;
}

function parseModule(code: string) {
  return {
    className: findAll(code, /public (?:final )?class (\w+): Module\b/g)[0],
    name: findAll(code, /\bName\("(\w+)"\)/g)[0],
    functions: [...code.matchAll(FUNCTION_DEFINITION)].map(([, asyncPrefix, name, parameterList = '']) =>
      formatSignature(name, countParameters(parameterList), asyncPrefix !== undefined),
    ),
    events: findAll(code, /\bEvents\(([^)]*)\)/g).flatMap(names => findAll(names, /"(\w+)"/g)),
    sentEvents: findAll(code, /\bsendEvent\("(\w+)"/g),
    hasView: /\bView\(\w+\.self\)/.test(code),
    props: findAll(code, /\bProp\("(\w+)"/g),
  };
}

/** The Expo module definitions in the local Swift module. */
export function readSwiftModules() {
  return listFiles('modules/quietline-native/ios', /\.swift$/)
    .map(readSwiftCode)
    .filter(code => code.includes('-> ModuleDefinition'))
    .map(parseModule);
}
