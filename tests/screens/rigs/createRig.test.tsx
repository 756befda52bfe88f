import { screen } from '@testing-library/react-native';

import { getButton, getField } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

it('shows a RAM total of 32 GB for a new rig with two 16 GB modules', async () => {
  const { user } = await renderApp();
  await user.press(getButton('Add your first rig'));
  await user.paste(getField('Rig name'), 'Desk PC');
  await user.press(getButton('Add: Processor'));
  await user.paste(getField('Name'), 'Ryzen 5 5600X');
  await user.press(getButton('Save'));
  await user.press(getButton('Add: Memory'));
  await user.paste(getField('Name'), 'Vengeance LPX');
  await user.paste(getField('Capacity per module'), '16');
  await user.press(getButton('Increase quantity'));
  await user.press(getButton('Save'));

  await user.press(getButton('Save'));

  expect(await screen.findByText('Total memory')).toBeOnTheScreen();
  expect(screen.getByText('32 GB')).toBeOnTheScreen();
});
