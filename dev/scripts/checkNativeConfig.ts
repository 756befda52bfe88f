// Generates the release's native projects in a temporary copy and checks them. It needs no SDK or network.
import easConfig from '@/eas.json';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createAndroidChecks } from './checks/createAndroidChecks';
import { createIosChecks } from './checks/createIosChecks';
import { reportChecks } from './checks/reportChecks';
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './checks/runExpo';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'components',
  'plugins',
  'src',
];

function copyProject(): string {
  const projectDirectory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  return projectDirectory;
}

function isAutolinked(packageName: string, platform: string): boolean {
  const output = runExpo('autolinking', ['resolve', '--platform', platform, '--json'], PROJECT_ROOT);
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  return modules.some((module) => module.packageName === packageName);
}

function readDevelopmentBlockedPermissions(): string[] {
  const { env } = easConfig.build.development;
  return JSON.parse(runExpo('cli', ['config', '--json'], PROJECT_ROOT, env)).android.blockedPermissions;
}

const projectDirectory = copyProject();
runExpo('cli', ['prebuild', '--no-install'], projectDirectory);

reportChecks('Android', createAndroidChecks(path.join(projectDirectory, 'android')));
reportChecks('iOS', createIosChecks(path.join(projectDirectory, 'ios')));
reportChecks('Builds', [
  {
    name: 'expo-widgets links on iOS only',
    actual: ['android', 'apple'].filter((platform) => isAutolinked('expo-widgets', platform)),
    expected: ['apple'],
  },
  {
    name: 'a development build can reach Metro',
    actual: readDevelopmentBlockedPermissions().includes('android.permission.INTERNET'),
    expected: false,
  },
]);
