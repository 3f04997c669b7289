import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { renderApp } from '../../../../dev/testing/render';

it.each([
  ['light', 'dark'],
  ['dark', 'light'],
])('gives the %s theme a status bar with %s content', async (colorScheme, expectedStyle) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  await renderApp({ account: null });

  expect(screen.UNSAFE_getByProps({ stackPresentation: 'push' }).props.statusBarStyle).toBe(expectedStyle);
});
