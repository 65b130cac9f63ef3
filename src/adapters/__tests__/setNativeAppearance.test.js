import { Appearance } from 'react-native';
import { setNativeAppearance } from '../setNativeAppearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('maps the appearance "%s" to the color scheme "%s"', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
