import ts from 'typescript';
import { formatSignature } from './readSwiftModules';
import { findAll, listFiles, resolvePath } from './repositoryFiles';

// Expo and React Native provide these members on every module and view.
const BUILT_IN_MEMBERS = ['addListener', 'style'];

const listOwnMembers = (type: ts.Type) =>
  type.getProperties().filter(member => !BUILT_IN_MEMBERS.includes(member.name));

function findCalls(node: ts.Node, functionName: string): ts.CallExpression[] {
  return ts.isCallExpression(node) && node.expression.getText() === functionName
    ? [node]
    : node.getChildren().flatMap(child => findCalls(child, functionName));
}

/** What the adapters expect of Swift, read from the type argument of each `requireNative…` call. */
export function readNativeBindings() {
  const filePaths = listFiles('src/services', /(?<!\.test)\.tsx?$/).map(resolvePath);
  // noResolve leaves out the libraries, so a type holds only the members that src/services declares.
  const program = ts.createProgram(filePaths, { noResolve: true, lib: ['lib.es5.d.ts'], types: [] });
  const checker = program.getTypeChecker();

  const findBindings = (functionName: string) =>
    filePaths
      .flatMap(filePath => findCalls(program.getSourceFile(filePath)!, functionName))
      .map(call => ({
        name: (call.arguments[0] as ts.StringLiteral).text,
        type: checker.getTypeFromTypeNode(call.typeArguments![0]),
      }));

  const getSignature = (member: ts.Symbol) => checker.getTypeOfSymbol(member).getCallSignatures()[0];

  function describeFunction(member: ts.Symbol) {
    const signature = getSignature(member);
    const isAsync = signature.getReturnType().symbol?.name === 'Promise';
    return formatSignature(member.name, signature.parameters.length, isAsync);
  }

  function listEvents(moduleType: ts.Type) {
    const addListener = moduleType.getProperty('addListener');
    const eventNameType = addListener && checker.getTypeOfSymbol(getSignature(addListener).parameters[0]);
    return eventNameType ? findAll(checker.typeToString(eventNameType), /"(\w+)"/g) : [];
  }

  return {
    modules: findBindings('requireNativeModule').map(({ name, type }) => ({
      name,
      functions: listOwnMembers(type).map(describeFunction),
      events: listEvents(type),
    })),
    views: findBindings('requireNativeView').map(({ name, type }) => ({
      name,
      props: listOwnMembers(type).map(member => member.name),
    })),
  };
}
