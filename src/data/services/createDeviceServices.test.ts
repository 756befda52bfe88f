const NATIVE_MODULE_NAMES = [
  '@react-native-async-storage/async-storage',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-image',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-sharing',
  'react-native-view-shot',
];

it('uses no native module export while importing and creating the services', () => {
  const usedExports: string[] = [];
  for (const moduleName of NATIVE_MODULE_NAMES) {
    const recordAccess = (_target: object, exportName: string) => {
      if (exportName !== '__esModule') usedExports.push(`${moduleName}.${exportName}`);
      return true;
    };
    jest.doMock(moduleName, () => new Proxy({}, { get: recordAccess }));
  }

  jest.requireActual('./createDeviceServices').createDeviceServices();

  expect(usedExports).toEqual([]);
});
