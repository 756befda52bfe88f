import '@expo/metro-runtime';
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { patchReactNativeWeb } from './browser/patchReactNativeWeb';
import { createDevServices } from './createDevServices';
import { createFakeWidget } from './fakes/createFakeWidget';
import { createOutcomes } from './fakes/outcomes';
import { DevRoot } from './panel/DevRoot';

if (Platform.OS === 'web') patchReactNativeWeb();

const outcomes = createOutcomes();
const widget = createFakeWidget();
const services = createDevServices(outcomes, widget);

// For the browser console and the end-to-end tests.
Object.assign(globalThis, { rigfolioDev: { outcomes, widget, services } });

registerRootComponent(() => <DevRoot services={services} outcomes={outcomes} widget={widget} />);
