import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

/** On Android, expo-router imports this font and loads it only for native tabs, which the app does not have. */
export const ROUTER_FONT = 'MaterialSymbols_400Regular';

export const FONT_REMOVAL_SCRIPT = `
tasks.matching { it.name ==~ /createBundle.+JsAndAssets/ }.configureEach { task ->
    task.doLast {
        task.resourcesDir.asFileTree.matching { include 'raw/*_${ROUTER_FONT.toLowerCase()}.ttf' }.each { it.delete() }
    }
}
`;

/** Deletes `ROUTER_FONT` from the bundle's resources before Gradle packages them. */
const withoutRouterFont: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(FONT_REMOVAL_SCRIPT))
      mod.modResults.contents += FONT_REMOVAL_SCRIPT;
    return mod;
  });

export default withoutRouterFont;
