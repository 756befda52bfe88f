// Hermes lacks Intl.PluralRules, and i18next needs it in the app and in the widget task.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { registerAndroidWidgetTask } from '@/components/widget/android/registerAndroidWidgetTask';
import { createDeviceWidget } from '@/components/widget/createDeviceWidget';
import { createDeviceServices } from '@/src/data/services/createDeviceServices';
import type { Services } from '@/src/data/services/types';

import { App } from './App';

const services: Services = { ...createDeviceServices(), widget: createDeviceWidget() };

registerAndroidWidgetTask(services.storage);
registerRootComponent(() => createElement(App, { services }));
