import path from 'node:path';
import { parsePbxproj } from './parsePbxproj';
import { readText } from './projectFiles';

export const xcodeProject = parsePbxproj(readText('ios/Washwright.xcodeproj/project.pbxproj'));

const { objects } = xcodeProject;
const target = Object.values(objects).find(object => object.isa === 'PBXNativeTarget');

/** Joins the paths of an object and its ancestor groups, relative to the repository. */
function resolvePath(objectId) {
  const parentId = Object.keys(objects).find(id => objects[id].children?.includes(objectId));
  return path.join(parentId ? resolvePath(parentId) : 'ios', objects[objectId].path ?? '');
}

export function getBuildPhasePaths(phaseName: 'Sources' | 'Resources') {
  return target.buildPhases
    .map(id => objects[id])
    .find(phase => phase.isa === `PBX${phaseName}BuildPhase`)
    .files.map(id => resolvePath(objects[id].fileRef));
}

export function getBuildSettings(configurationName: 'Debug' | 'Release') {
  return objects[target.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === configurationName).buildSettings;
}
