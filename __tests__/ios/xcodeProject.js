import fs from 'node:fs';
import path from 'node:path';
import {parse} from '@bacons/xcode/json';
import plist from '@expo/plist';

const IOS_DIRECTORY = path.join(__dirname, '../../ios');

// Every path in this module is relative to ios/.
export const resolvePath = filePath => path.join(IOS_DIRECTORY, filePath);

export const readText = filePath =>
  fs.readFileSync(resolvePath(filePath), 'utf8');

export const readPropertyList = filePath => plist.parse(readText(filePath));

export const listFiles = directory =>
  fs
    .readdirSync(resolvePath(directory), {recursive: true})
    .map(filePath => path.join(directory, filePath));

const {objects, rootObject} = parse(
  readText('Foxleaf.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

const listGroupFiles = (objectId, parentDirectory) => {
  const {children, path: relativePath = '', sourceTree} = objects[objectId];
  const filePath = path.join(parentDirectory, relativePath);
  if (sourceTree !== '<group>' || filePath === 'Pods') {
    return [];
  }
  return children
    ? children.flatMap(childId => listGroupFiles(childId, filePath))
    : [[objectId, filePath]];
};

const filePathsById = new Map(listGroupFiles(project.mainGroup, ''));

const readTarget = targetId => {
  const target = objects[targetId];
  const phases = target.buildPhases.map(id => objects[id]);
  const listPhaseFiles = isa =>
    phases
      .filter(phase => phase.isa === isa)
      .flatMap(phase => phase.files.map(id => objects[id]))
      .map(({fileRef, productRef}) =>
        productRef
          ? objects[productRef].productName
          : (filePathsById.get(fileRef) ?? objects[fileRef].path),
      );
  const {buildConfigurations} = objects[target.buildConfigurationList];
  const [debugSettings, releaseSettings] = buildConfigurations.map(
    id => objects[id].buildSettings,
  );

  return {
    name: target.name,
    phaseTypes: phases.map(phase => phase.isa),
    sources: listPhaseFiles('PBXSourcesBuildPhase'),
    resources: listPhaseFiles('PBXResourcesBuildPhase'),
    libraries: listPhaseFiles('PBXFrameworksBuildPhase'),
    embeddedProducts: listPhaseFiles('PBXCopyFilesBuildPhase'),
    dependencyNames: target.dependencies.map(
      id => objects[objects[id].target].name,
    ),
    debugSettings,
    releaseSettings,
    info: readPropertyList(releaseSettings.INFOPLIST_FILE),
    entitlements: readPropertyList(releaseSettings.CODE_SIGN_ENTITLEMENTS),
  };
};

export const objectIds = Object.keys(objects);
export const referencedFiles = [...filePathsById.values()];
export const targets = project.targets.map(readTarget);
export const [appTarget, ...extensionTargets] = targets;

export const readSources = target => target.sources.map(readText).join('\n');
