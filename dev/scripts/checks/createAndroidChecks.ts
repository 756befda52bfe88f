import { ANDROID_WIDGET_NAMES } from '@/components/widget/android/androidWidgetNames';
import { version } from '@/package.json';
import { escapeQuotes, readNativeStrings } from '@/plugins/nativeStrings';
import { WIDGET_FONT_PATHS } from '@/plugins/widgetOptions';
import { FONT_REMOVAL_SCRIPT } from '@/plugins/withoutRouterFont';
import { LANGUAGES } from '@/src/data/schemas/settings';
import { HOME_URL } from '@/src/utils/links/deepLinks';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findCaptures } from './findCaptures';
import { readText } from './readText';
import type { Check } from './reportChecks';

const REQUESTED_PERMISSION = /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g; // …VIBRATE"/>
const BLOCKED_PERMISSION = /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*"remove"/g; // …CAMERA" tools:node="remove"/>
const DESCRIPTION_STRING = /_description">"(.*)"</g; // <string name="widget_x_description">"Text"</string>

function findAttributeValues(xml: string, element: string, attribute: string): string[] {
  return findCaptures(xml, new RegExp(`<${element}\\s[^>]*?android:${attribute}="([^"]*)"`, 'g'));
}

function createManifestChecks(manifest: string): Check[] {
  const application = manifest.slice(manifest.indexOf('<application'));
  return [
    {
      name: 'requests no permission',
      actual: findCaptures(manifest, REQUESTED_PERMISSION),
      expected: [],
    },
    {
      name: "blocks the libraries' unused permissions",
      actual: findCaptures(manifest, BLOCKED_PERMISSION),
      expected: [
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'INTERNET',
        'READ_EXTERNAL_STORAGE',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
      ],
    },
    {
      name: 'turns cloud backup off',
      actual: findAttributeValues(manifest, 'application', 'allowBackup'),
      expected: ['false'],
    },
    {
      name: 'is portrait',
      actual: findAttributeValues(manifest, 'activity', 'screenOrientation'),
      expected: ['portrait'],
    },
    {
      name: "registers only the scheme of the widget's links",
      actual: findAttributeValues(application, 'data', 'scheme').map((scheme) => `${scheme}:///`),
      expected: [HOME_URL],
    },
    {
      name: 'keeps the activity on a language change',
      actual: findAttributeValues(manifest, 'activity', 'configChanges')[0]?.split('|').includes('locale'),
      expected: true,
    },
    {
      name: 'declares both widget providers',
      actual: findAttributeValues(manifest, 'receiver', 'name'),
      expected: Object.values(ANDROID_WIDGET_NAMES)
        .map((name) => `.widget.${name}`)
        .sort(),
    },
  ];
}

function createResourceChecks(resourceDirectory: string): Check[] {
  const strings = readText(resourceDirectory, 'values/strings.xml');
  return [
    {
      name: 'follows the system appearance',
      actual: findCaptures(strings, /user_interface_style"[^>]*>(\w+)/g),
      expected: ['automatic'],
    },
    {
      name: 'declares every language',
      actual: findAttributeValues(readText(resourceDirectory, 'xml/locales_config.xml'), 'locale', 'name'),
      expected: LANGUAGES,
    },
    {
      name: 'has an adaptive and monochrome icon',
      actual: findCaptures(
        readText(resourceDirectory, 'mipmap-anydpi-v26/ic_launcher.xml'),
        /<(\w+) android:drawable/g,
      ),
      expected: ['background', 'foreground', 'monochrome'],
    },
    {
      name: 'has a splash image',
      actual: readdirSync(path.join(resourceDirectory, 'drawable-xxhdpi')),
      expected: ['splashscreen_logo.png'],
    },
    {
      name: 'leaves the widget description translatable',
      actual: strings.includes('_description" translatable'),
      expected: false,
    },
    {
      name: 'translates the widget description',
      actual: LANGUAGES.flatMap((language) =>
        findCaptures(readText(resourceDirectory, `values-b+${language}/strings.xml`), DESCRIPTION_STRING),
      ),
      expected: LANGUAGES.map((language) => escapeQuotes(readNativeStrings(language).widgetDescription)),
    },
  ];
}

function createWidgetCheck(resourceDirectory: string, widgetName: string, columnCount: number): Check {
  const resourceName = widgetName.toLowerCase();
  const provider = readText(resourceDirectory, `xml/widgetprovider_${resourceName}.xml`);
  return {
    name: `${widgetName} is ${columnCount} × 2 cells, resizes and has a preview`,
    actual: ['targetCellWidth', 'targetCellHeight', 'resizeMode', 'previewImage'].flatMap((attribute) =>
      findAttributeValues(provider, 'appwidget-provider', attribute),
    ),
    expected: [String(columnCount), '2', 'horizontal|vertical', `@drawable/${resourceName}_preview`],
  };
}

export function createAndroidChecks(androidDirectory: string): Check[] {
  const mainDirectory = path.join(androidDirectory, 'app/src/main');
  const resourceDirectory = path.join(mainDirectory, 'res');
  const buildScript = readText(androidDirectory, 'app/build.gradle');
  return [
    {
      name: 'has the application id',
      actual: findCaptures(buildScript, /applicationId '(.+)'/g),
      expected: ['com.rigfolio.app'],
    },
    {
      name: 'has the version of package.json',
      actual: findCaptures(buildScript, /versionName "(.+)"/g),
      expected: [version],
    },
    {
      name: "does not minify, which would strip WorkManager's database",
      actual: readText(androidDirectory, 'gradle.properties').includes(
        'android.enableMinifyInReleaseBuilds=true',
      ),
      expected: false,
    },
    {
      name: "deletes expo-router's unused font",
      actual: buildScript.includes(FONT_REMOVAL_SCRIPT),
      expected: true,
    },
    ...createManifestChecks(readText(mainDirectory, 'AndroidManifest.xml')),
    ...createResourceChecks(resourceDirectory),
    createWidgetCheck(resourceDirectory, ANDROID_WIDGET_NAMES.small, 2),
    createWidgetCheck(resourceDirectory, ANDROID_WIDGET_NAMES.medium, 4),
    {
      name: "embeds the widgets' fonts",
      actual: readdirSync(path.join(mainDirectory, 'assets/fonts')).sort(),
      expected: WIDGET_FONT_PATHS.map((fontPath) => path.basename(fontPath)).sort(),
    },
  ];
}
