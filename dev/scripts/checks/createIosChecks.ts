import { IOS_WIDGET_NAME } from '@/components/widget/ios/iosWidgetName';
import { version } from '@/package.json';
import { readNativeStrings } from '@/plugins/nativeStrings';
import { WIDGET_FONT_PATHS } from '@/plugins/widgetOptions';
import { LANGUAGES } from '@/src/data/schemas/settings';
import { HOME_URL } from '@/src/utils/links/deepLinks';
import { IOSConfig } from 'expo/config-plugins';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findCaptures } from './findCaptures';
import { readText } from './readText';
import type { Check } from './reportChecks';

const TARGET_NAME = 'ExpoWidgetsTarget';
const APP_GROUP_ENTITLEMENT = ['com.apple.security.application-groups', 'group.com.rigfolio.app'];
const PLIST_TEXT = /<(?:key|string)>([^<]*)</g; // "<string>Rigfolio</string>"

/** Returns the strings of `key`, whose value is a string or an array of strings. */
function findPlistStrings(plist: string, key: string): string[] {
  const value = plist.split(`<key>${key}</key>`)[1]?.split('<key>')[0] ?? '';
  return findCaptures(value, PLIST_TEXT);
}

function createAppChecks(appDirectory: string): Check[] {
  const plist = readText(appDirectory, 'Info.plist');
  const imageSets = readdirSync(path.join(appDirectory, 'Images.xcassets'));
  return [
    {
      name: 'is named Rigfolio',
      actual: findPlistStrings(plist, 'CFBundleDisplayName'),
      expected: ['Rigfolio'],
    },
    {
      name: 'has the version of package.json',
      actual: findPlistStrings(plist, 'CFBundleShortVersionString'),
      expected: [version],
    },
    { name: 'is portrait', actual: plist.includes('Landscape'), expected: false },
    {
      name: 'follows the system appearance',
      actual: findPlistStrings(plist, 'UIUserInterfaceStyle'),
      expected: ['Automatic'],
    },
    {
      name: 'declares every language',
      actual: findPlistStrings(plist, 'CFBundleLocalizations'),
      expected: LANGUAGES,
    },
    {
      name: "registers the scheme of the widget's links",
      actual: findPlistStrings(plist, 'CFBundleURLSchemes').some((scheme) => HOME_URL === `${scheme}:///`),
      expected: true,
    },
    {
      name: "describes only photo access and the development client's local network access",
      actual: findCaptures(plist, /<key>NS(\w+)UsageDescription</g),
      expected: ['LocalNetwork', 'PhotoLibrary'],
    },
    {
      name: "includes the stored document in the phone's backup",
      actual: findCaptures(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<(\w+)/g),
      expected: ['false'],
    },
    {
      name: 'declares no Live Activities',
      actual: plist.includes('NSSupportsLiveActivities'),
      expected: false,
    },
    {
      name: 'has the app group as its only entitlement',
      actual: findCaptures(readText(appDirectory, 'Rigfolio.entitlements'), PLIST_TEXT),
      expected: APP_GROUP_ENTITLEMENT,
    },
    {
      name: 'has an icon',
      actual: readText(appDirectory, 'Images.xcassets/AppIcon.appiconset/Contents.json').includes('.png'),
      expected: true,
    },
    { name: 'has a splash image', actual: imageSets.includes('SplashScreenLogo.imageset'), expected: true },
  ];
}

function createExtensionChecks(targetDirectory: string, fontFileNames: string[]): Check[] {
  const swiftSource = readText(targetDirectory, `${IOS_WIDGET_NAME}.swift`);
  const [descriptionLiteral = '""'] = findCaptures(swiftSource, /\.description\((".*")\)/g);
  const { strings } = JSON.parse(readText(targetDirectory, 'Localizable.xcstrings'));
  const localizations = strings[JSON.parse(descriptionLiteral)]?.localizations;
  return [
    {
      name: 'widget is small and medium',
      actual: findCaptures(swiftSource, /\.system(\w+)/g),
      expected: ['Medium', 'Small'],
    },
    {
      name: 'widget shares the app group',
      actual: findCaptures(readText(targetDirectory, `${TARGET_NAME}.entitlements`), PLIST_TEXT),
      expected: APP_GROUP_ENTITLEMENT,
    },
    {
      name: 'widget declares its fonts',
      actual: findPlistStrings(readText(targetDirectory, 'Info.plist'), 'UIAppFonts'),
      expected: fontFileNames,
    },
    {
      name: 'widget description is translated',
      actual: LANGUAGES.map((language) => localizations?.[language]?.stringUnit.value),
      expected: LANGUAGES.map((language) => readNativeStrings(language).widgetDescription),
    },
  ];
}

function createXcodeProjectChecks(projectDirectory: string, fontFileNames: string[]): Check[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const projectText: string = project.writeSync();
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  const resources: { comment: string }[] = project.pbxResourcesBuildPhaseObj(targetUuid).files;
  return [
    {
      name: 'has the app and widget identifiers',
      actual: findCaptures(projectText, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g),
      expected: ['com.rigfolio.app', 'com.rigfolio.app.widgets'],
    },
    {
      name: 'strips local network access from a release',
      actual: projectText.includes('Strip Local Network Keys for Release'),
      expected: true,
    },
    {
      name: 'embeds the widget extension',
      actual: projectText.includes(`${TARGET_NAME}.appex in Embed`),
      expected: true,
    },
    {
      name: 'widget target bundles its fonts, strings and images',
      actual: resources.map(({ comment }) => comment.replace(' in Resources', '')).sort(),
      expected: [...fontFileNames, 'Localizable.xcstrings', 'Widget.xcassets'].sort(),
    },
    {
      name: 'widget target compiles its string catalog',
      actual: projectText.includes('text.json.xcstrings'),
      expected: true,
    },
  ];
}

export function createIosChecks(iosDirectory: string): Check[] {
  const fontFileNames = WIDGET_FONT_PATHS.map((fontPath) => path.basename(fontPath)).sort();
  return [
    ...createAppChecks(path.join(iosDirectory, 'Rigfolio')),
    ...createXcodeProjectChecks(path.dirname(iosDirectory), fontFileNames),
    ...createExtensionChecks(path.join(iosDirectory, TARGET_NAME), fontFileNames),
  ];
}
