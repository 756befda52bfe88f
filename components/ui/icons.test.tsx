import { getIconPath } from './getIconPath';
import * as icons from './icons';

it.each(Object.entries(icons))('converts the %s icon to a path', (_name, icon) => {
  expect(getIconPath(icon)).toMatch(/^M[\d\s.,achlmqstvz-]+$/i);
});
