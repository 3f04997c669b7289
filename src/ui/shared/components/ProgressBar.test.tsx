import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/render';
import { ProgressBar } from './ProgressBar';

it('gives screen readers its label and percentage', async () => {
  await renderScreen(<ProgressBar label="Spots" progress={0.4} />);

  expect(screen.getByRole('progressbar', { name: 'Spots' })).toHaveAccessibilityValue({ now: 40 });
});
