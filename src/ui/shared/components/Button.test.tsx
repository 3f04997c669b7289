import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/render';
import { Button } from './Button';

it('dims a disabled button', async () => {
  await renderScreen(<Button disabled label="Save" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toHaveStyle({ opacity: 0.45 });
});

it('disables a loading button without dimming its spinner', async () => {
  await renderScreen(<Button loading label="Save" onPress={jest.fn()} />);

  const button = screen.getByRole('button', { name: 'Save' });
  expect(button).toBeDisabled();
  expect(button).not.toHaveStyle({ opacity: 0.45 });
});
