import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import { readText } from './repositoryFiles';

type BuildSettings = Record<string, string>;

export const projectText = readText('ios/Quietline.xcodeproj/project.pbxproj');

const { objects, rootObject } = JSON.parse(JSON.stringify(parseProject(projectText)));
const project = objects[rootObject];

export const objectIds = Object.keys(objects);

function collectFilePaths(id: string, parentDirectory: string): [string, string][] {
  // A dangling id yields an empty path, so that the test for it reports the id.
  const { children, sourceTree, path: relativePath = '' } = objects[id] ?? {};
  const filePath = sourceTree === '<group>' ? path.join(parentDirectory, relativePath) : relativePath;
  return children?.flatMap((childId: string) => collectFilePaths(childId, filePath)) ?? [[id, filePath]];
}

const filePathsById = new Map(collectFilePaths(project.mainGroup, 'ios'));

/** Omits build products, and the files that `pod install` adds to the project. */
export const referencedFilePaths = [...filePathsById.values()].filter(isCommittedPath);

function isCommittedPath(filePath: string) {
  return filePath.includes('/') && !filePath.startsWith('ios/Pods/');
}

function parseXcconfig(filePath: string): BuildSettings {
  const assignments = readText(filePath)
    .replace(/\/\/.*$/gm, '')
    .matchAll(/^(\w+) *=(.*)$/gm);
  return Object.fromEntries([...assignments].map(([, name, value]) => [name, value.trim()]));
}

/** Expands `$(NAME)` from the innermost reference outwards. An undefined name is empty, as in Xcode. */
function expandVariables(text: string, settings: BuildSettings): string {
  const expandedText = text.replace(/\$\((\w*)\)/g, (_, name) => settings[name] ?? '');
  return expandedText === text ? text : expandVariables(expandedText, settings);
}

function findConfiguration(owner: { buildConfigurationList: string }, name: string) {
  return objects[owner.buildConfigurationList].buildConfigurations
    .map((id: string) => objects[id])
    .find((configuration: { name: string }) => configuration.name === name);
}

export const targetNames: string[] = project.targets.map((id: string) => objects[id].name);

/** A target as Xcode resolves it for one build configuration. */
export function readTarget(name: string, configurationName = 'Release') {
  const id: string = project.targets[targetNames.indexOf(name)];
  const target = objects[id];
  const projectConfiguration = findConfiguration(project, configurationName);
  const settings: BuildSettings = {
    CONFIGURATION: configurationName,
    TARGET_NAME: name,
    PRODUCT_MODULE_NAME: name,
    ...parseXcconfig(filePathsById.get(projectConfiguration.baseConfigurationReference)!),
    ...projectConfiguration.buildSettings,
    ...findConfiguration(target, configurationName).buildSettings,
  };

  const getSetting = (key: string) => expandVariables(`$(${key})`, settings);
  const readPlist = (key: string) =>
    parsePlist(expandVariables(readText(`ios/${getSetting(key)}`), settings)) as Record<string, unknown>;
  const listPhaseFiles = (isa: string, dstSubfolderSpec?: number): string[] =>
    target.buildPhases
      .map((phaseId: string) => objects[phaseId])
      .filter(
        (phase: Record<string, unknown>) => phase.isa === isa && phase.dstSubfolderSpec === dstSubfolderSpec,
      )
      .flatMap((phase: { files: string[] }) => phase.files)
      .map((buildFileId: string) => filePathsById.get(objects[buildFileId].fileRef));

  return {
    id,
    productType: target.productType as string,
    dependencyNames: target.dependencies.map((key: string) => objects[objects[key].target].name) as string[],
    sources: listPhaseFiles('PBXSourcesBuildPhase').filter(isCommittedPath),
    resources: listPhaseFiles('PBXResourcesBuildPhase'),
    infoPlist: readPlist('INFOPLIST_FILE'),
    entitlements: readPlist('CODE_SIGN_ENTITLEMENTS'),
    getSetting,
    listEmbeddedProducts: (dstSubfolderSpec: number) =>
      listPhaseFiles('PBXCopyFilesBuildPhase', dstSubfolderSpec),
  };
}
