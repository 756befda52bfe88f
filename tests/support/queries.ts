import { screen } from '@testing-library/react-native';

export const getButton = (name) => screen.getByRole('button', { name });
export const getTab = (name) => screen.getByRole('tab', { name });
export const getRadio = (name) => screen.getByRole('radio', { name });
export const getCheckbox = (name) => screen.getByRole('checkbox', { name });
export const getField = (label) => screen.getByLabelText(label);
