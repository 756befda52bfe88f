import { foldText } from './foldText';

it.each(['INTEL', 'İNTEL', 'ıntel', 'Ｉｎｔｅｌ', 'Íntël'])('folds %s to intel', (text) => {
  expect(foldText(text)).toBe('intel');
});

it('replaces a trademark sign with a space instead of the letters TM', () => {
  expect(foldText('Core™i5')).toBe('core i5');
});
