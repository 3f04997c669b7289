import { advanceTime, renderApp } from '../../../../../dev/testing/render';

it('polls the tournament fixtures together with the feed', async () => {
  const { api } = await renderApp({ api: { 'GET /matches/home': { live: [], upcoming: [], results: [] } } });
  api.requests.length = 0;

  await advanceTime(61_000);

  expect(api.requests.map(({ route }) => route)).toEqual(
    expect.arrayContaining(['GET /matches/home', 'GET /me/fixtures']),
  );
});
