const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');
const { writeFileSync } = require('node:fs');

const LANGUAGES = Object.keys(require('./nativeStrings.json'));

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

/**
 * The Xcode targets that build each directory of targets/. @bacons/apple-targets adds watch/ and watch-complication/.
 * Its own _shared directory is not used, because it lists the shared files as exceptions, which excludes them.
 */
const TARGET_NAMES_BY_DIRECTORY = {
  shared: ['Romer', 'RomerWatch', 'RomerComplications'],
  'watch-shared': ['RomerWatch', 'RomerComplications'],
  'app-intents': ['Romer'],
  widgets: [WIDGET_TARGET_NAME],
};

function findTarget(project, name) {
  const entry = IOSConfig.Target.getNativeTargets(project).find(
    ([, target]) => target.name.replaceAll('"', '') === name,
  );
  if (!entry) throw new Error(`The Xcode project has no target named "${name}".`);
  return { uuid: entry[0], target: entry[1] };
}

function addDirectory(project, directory, targetNames) {
  const { objects } = project.hash.project;
  const groups = objects.PBXFileSystemSynchronizedRootGroup;
  const groupPath = `../targets/${directory}`;
  if (Object.values(groups).some((group) => group.path?.replaceAll('"', '') === groupPath)) return;

  const reference = { value: project.generateUuid(), comment: directory };
  groups[reference.value] = {
    isa: 'PBXFileSystemSynchronizedRootGroup',
    path: `"${groupPath}"`,
    sourceTree: 'SOURCE_ROOT',
  };
  objects.PBXGroup[project.getFirstProject().firstProject.mainGroup].children.push(reference);
  for (const name of targetNames) {
    (findTarget(project, name).target.fileSystemSynchronizedGroups ??= []).push(reference);
  }
}

/** expo-widgets creates none, and Xcode copies a directory's strings and privacy manifest only if there is one. */
function addResourcesPhase(project, targetName) {
  const { uuid, target } = findTarget(project, targetName);
  if (target.buildPhases.some((phase) => phase.comment === 'Resources')) return;
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', uuid);
}

/** Runs last, when the other plugins have created their targets. */
module.exports = function withTargetDirectories(config) {
  return withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const project = IOSConfig.XcodeUtils.getPbxproj(modConfig.modRequest.projectRoot);
      for (const [directory, targetNames] of Object.entries(TARGET_NAMES_BY_DIRECTORY)) {
        addDirectory(project, directory, targetNames);
      }
      addResourcesPhase(project, WIDGET_TARGET_NAME);
      for (const language of LANGUAGES) project.addKnownRegion(language);
      writeFileSync(project.filepath, project.writeSync());
      return modConfig;
    },
  ]);
};
