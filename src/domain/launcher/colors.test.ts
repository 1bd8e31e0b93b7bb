import { PALETTES } from '../../constants/launcher';
import { hasReadableContrast, parseColor } from './colors';

test.each(['fff', '#FFF', 'white', ' #ffffff ', 'rgb(255, 255, 255)'])('reads "%s" as white', input => {
  expect(parseColor(input)).toBe('#ffffff');
});

test('reads a color name typed as two words', () => {
  expect(parseColor('Light Blue')).toBe('#add8e6');
});

test.each(['', '#ff', 'whit', 'transparent', '#ffffff80', 'constructor'])('refuses "%s"', input => {
  expect(parseColor(input)).toBeNull();
});

test.each(Object.entries(PALETTES))('finds the palette %s readable', (_name, palette) => {
  expect(hasReadableContrast(palette)).toBe(true);
});
