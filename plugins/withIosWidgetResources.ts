import { type ConfigPlugin, IOSConfig, withXcodeProject, type XcodeProject } from 'expo/config-plugins';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readNativeStrings } from './nativeStrings';
import { WIDGET_FONT_PATHS } from './widgetOptions';
import { LANGUAGES } from '../src/data/schemas/settings';

/** Name of the extension's target, group and directory, fixed by expo-widgets. */
const TARGET_NAME = 'ExpoWidgetsTarget';
const STRING_CATALOG_NAME = 'Localizable.xcstrings';
const COPIED_PATHS = [...WIDGET_FONT_PATHS, './assets/widget/Widget.xcassets'];

/** The generated Swift passes the English description as a literal, which SwiftUI uses as the lookup key. */
function writeStringCatalog(targetDirectory: string): void {
  const localizations = Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { stringUnit: { state: 'translated', value: readNativeStrings(language).widgetDescription } },
    ]),
  );
  const strings = {
    [readNativeStrings('en').widgetDescription]: { extractionState: 'manual', localizations },
  };
  const catalog = { sourceLanguage: 'en', strings, version: '1.0' };
  writeFileSync(path.join(targetDirectory, STRING_CATALOG_NAME), JSON.stringify(catalog, null, 2));
}

function declareFonts(targetDirectory: string): void {
  const plistPath = path.join(targetDirectory, 'Info.plist');
  const plistText = readFileSync(plistPath, 'utf8');
  if (plistText.includes('UIAppFonts')) return;

  const items = WIDGET_FONT_PATHS.map((fontPath) => `<string>${path.basename(fontPath)}</string>`).join('');
  writeFileSync(
    plistPath,
    plistText.replace('<dict>', `<dict>\n\t<key>UIAppFonts</key>\n\t<array>${items}</array>`),
  );
}

function addResourcesToTarget(project: XcodeProject, fileNames: string[]): void {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  const buildPhases: { comment?: string }[] = target.buildPhases;
  if (!buildPhases.some(({ comment }) => comment === 'Resources')) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  for (const filepath of fileNames) {
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      filepath,
      groupName: TARGET_NAME,
      targetUuid,
      isBuildFile: true,
    });
  }
}

/** The xcode package gives `.xcstrings` the type `unknown`, which Xcode would copy instead of compiling. */
function setStringCatalogType(project: XcodeProject): void {
  const fileReference = project.hasFile(STRING_CATALOG_NAME);
  fileReference.lastKnownFileType = 'text.json.xcstrings';
}

/** Adds fonts, images and the translated description to the widget extension, which has a bundle of its own. */
const withIosWidgetResources: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const targetDirectory = path.join(platformProjectRoot, TARGET_NAME);
    for (const sourcePath of COPIED_PATHS) {
      const destinationPath = path.join(targetDirectory, path.basename(sourcePath));
      cpSync(path.join(projectRoot, sourcePath), destinationPath, { recursive: true });
    }
    writeStringCatalog(targetDirectory);
    declareFonts(targetDirectory);
    const copiedNames = COPIED_PATHS.map((sourcePath) => path.basename(sourcePath));
    addResourcesToTarget(mod.modResults, [...copiedNames, STRING_CATALOG_NAME]);
    setStringCatalogType(mod.modResults);
    return mod;
  });

export default withIosWidgetResources;
