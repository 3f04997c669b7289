import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/render';
import { PlayerActions } from './PlayerActions';

const PLAYER = { id: 'ben', displayName: 'Ben Adler' };

async function renderActions(relationship: string) {
  await renderScreen(<PlayerActions userId={PLAYER.id} />, {
    api: { [`GET /circle/players/${PLAYER.id}`]: { ...PLAYER, relationship } },
  });
}

it('enables Message for a player without a connection', async () => {
  await renderActions('none');

  expect(screen.getByRole('button', { name: 'Message' })).toBeEnabled();
});

it('disables Message for a blocked player', async () => {
  await renderActions('blocked');

  expect(screen.getByRole('button', { name: 'Message' })).toBeDisabled();
});
