import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/render';
import { ActionSheet } from './ActionSheet';

it("gives screen readers an action's description", async () => {
  const action = { label: 'Void', description: 'Nobody gets points', icon: 'cancel', onPress: jest.fn() };
  await renderScreen(<ActionSheet visible title="Fixture" actions={[action]} onClose={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Void' })).toHaveProp('accessibilityHint', 'Nobody gets points');
});
