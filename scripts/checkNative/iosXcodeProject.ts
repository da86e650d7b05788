import { PBXBuildFile, PBXFileReference, PBXVariantGroup, XcodeProject } from '@bacons/xcode';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { APP_DIRECTORY, findFiles } from './iosFiles';

const PROJECT_PATH = 'ios/Veilcut.xcodeproj/project.pbxproj';
const BUNDLE_IDENTIFIER = 'com.veilcut.app';
const BUILT_FILE_SUFFIXES = ['.swift', '.storyboard', '.strings', '.xcprivacy', '.xcassets'];

/** The app's own files among `objects`. CocoaPods creates the others. */
function getAppFilePaths(objects: unknown[]): string[] {
  return objects
    .flatMap(object => (PBXVariantGroup.is(object) ? object.props.children : [object]))
    .filter(object => PBXFileReference.is(object))
    .map(reference => `ios/${reference.props.path}`)
    .filter(path => path.startsWith(`${APP_DIRECTORY}/`));
}

function checkFileReferences(project: XcodeProject): string[] {
  const builtPaths = getAppFilePaths(
    project.rootObject.props.targets
      .flatMap(target => target.props.buildPhases)
      .flatMap(phase => phase.props.files)
      .filter(file => PBXBuildFile.is(file))
      .map(file => file.props.fileRef),
  );
  return [
    ...getAppFilePaths([...project.values()])
      .filter(path => !existsSync(path))
      .map(path => `${PROJECT_PATH} refers to the missing file ${path}`),
    ...BUILT_FILE_SUFFIXES.flatMap(suffix => findFiles(APP_DIRECTORY, suffix))
      .filter(path => !builtPaths.includes(path))
      .map(path => `${path} is in no build phase`),
  ];
}

function checkBundleIdentifier(project: XcodeProject): string[] {
  return project.rootObject.props.targets
    .flatMap(target => target.props.buildConfigurationList.props.buildConfigurations)
    .filter(({ props }) => props.buildSettings.PRODUCT_BUNDLE_IDENTIFIER !== BUNDLE_IDENTIFIER)
    .map(({ props }) => `The bundle identifier of ${props.name} is not ${BUNDLE_IDENTIFIER}`);
}

function checkImageSet(contentsPath: string): string[] {
  const { images = [] }: { images?: { filename?: string }[] } = JSON.parse(
    readFileSync(contentsPath, 'utf8'),
  );
  return images
    .filter(({ filename }) => !filename || !existsSync(join(dirname(contentsPath), filename)))
    .map(image => `${contentsPath} has no file for ${JSON.stringify(image)}`);
}

export function checkXcodeProject(): string[] {
  const project = XcodeProject.open(PROJECT_PATH);
  return [
    ...checkFileReferences(project),
    ...checkBundleIdentifier(project),
    ...findFiles(APP_DIRECTORY, 'Contents.json').flatMap(checkImageSet),
  ];
}
