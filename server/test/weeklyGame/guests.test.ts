import { DAY_MS } from '@rondo/football-rules/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildGoal, buildLineup, buildResult, getRating, playMatch, startMatch } from '../matches/support';
import { createPlayers } from '../support/social';
import { setUpTestServer } from '../support/testServer';
import { getStatuses, listNotificationKinds, organiseMatch } from './support';

const server = setUpTestServer();
let olga, ana, ben, cal, leo, match, linkPath;

async function requestClaim(player) {
  await player.post(`${linkPath}/claim`);
  const { claims } = (await olga.get('/guests')).body;
  return `/guest-claims/${claims.find(({ userId }) => userId === player.id).id}`;
}
const approveClaim = async () => olga.put(await requestClaim(leo), { isApproved: true });
const listRatings = () => Promise.all([olga, ana, ben, cal, leo].map(getRating));
const listHistory = async player => (await player.get('/matches?phase=ended')).body.items.map(({ id }) => id);

beforeEach(async () => {
  [olga, ana, ben, cal, leo] = await createPlayers(server, 'Olga', 'Ana', 'Ben', 'Cal', 'Leo');
  await playMatch(server, { home: [olga, ana], away: [ben, cal], score: [3, 0] });
  match = await startMatch(server, { home: [olga, ana, 'Léo Park'], away: [ben, cal] });
  await match.record(buildGoal('home', match.match.lineups.home.participants[2].participantId), buildResult(1, 0));
  linkPath = `/guest-claim-links/${(await olga.post('/guest-claim-links', { guestName: 'Léo Park' })).body.token}`;
});

describe('remembered guests', () => {
  it('counts one guest across matches, however the name is typed', async () => {
    await playMatch(server, { home: [olga], away: ['leo park'], score: [0, 0] });

    expect((await olga.get('/guests')).body.guests).toMatchObject([{ matchCount: 2, goalCount: 1 }]);
  });

  it('belong to the recorder alone', async () => {
    expect((await ana.get('/guests')).body.guests).toEqual([]);
    expect((await ana.post('/guest-claim-links', { guestName: 'Léo Park' })).status).toBe(404);
  });
});

describe('a claim', () => {
  it("shows the link's holder the first name and the record", async () => {
    expect((await leo.get(linkPath)).body).toMatchObject({ guest: { name: 'Léo', goalCount: 1 }, status: 'available' });
  });

  it('moves nothing until the recorder approves', async () => {
    const claimPath = await requestClaim(leo);

    expect((await leo.put(claimPath, { isApproved: true })).status).toBe(404);
    expect(await listHistory(leo)).toEqual([]);
  });

  it('gives the player the match and its goal', async () => {
    await approveClaim();

    const { players } = (await leo.get(`${match.path}/summary`)).body;
    expect(await listHistory(leo)).toEqual([match.match.id]);
    expect(players.find(({ userId }) => userId === leo.id)).toMatchObject({ goals: 1 });
  });

  it('changes no rating', async () => {
    const ratings = await listRatings();

    await approveClaim();

    expect(await listRatings()).toEqual(ratings);
  });

  it('stays unrated when the recorder later resends the line-up without the mark', async () => {
    const ratings = await listRatings();
    await approveClaim();
    const { home } = (await match.refresh()).lineups;
    const participants = home.participants.map(participant => ({ ...participant, claimed: false }));

    await match.record({ kind: 'changeLineup', side: 'home', lineup: { ...home, participants } });

    expect(await listRatings()).toEqual(ratings);
  });

  it('leaves an unrated match unrated', async () => {
    const unrated = await playMatch(server, { home: [olga, 'Léo Park'], away: [ben, cal], score: [5, 0] });

    await approveClaim();

    expect((await unrated.refresh()).rated).toBe(false);
  });

  it('cannot be forged in a line-up to avoid a rating', async () => {
    const recorder = await startMatch(server, { home: [olga, ana], away: [ben, cal] });
    const lineup = buildLineup([olga, ana]);
    lineup.participants[0].claimed = true;

    await recorder.record({ kind: 'changeLineup', side: 'home', lineup }, buildResult(0, 1));

    expect((await recorder.refresh()).ratingChange).toBeLessThan(0);
  });

  it("gives the player the guest's spot in the next match", async () => {
    const { path } = await organiseMatch(server, olga, ['Léo Park']);

    await approveClaim();

    expect(await getStatuses(leo, path)).toEqual({ Leo: 'in' });
  });

  it('declines the other claimants and ends the link', async () => {
    const otherClaimant = await server.createPlayer();
    await requestClaim(otherClaimant);

    await approveClaim();

    expect(await listNotificationKinds(otherClaimant)).toEqual(['guest_claim_declined']);
    expect((await otherClaimant.get(linkPath)).body.code).toBe('CLAIM_LINK_INVALID');
  });

  it('expires with its link after 30 days', async () => {
    server.clock.advance(30 * DAY_MS);

    expect((await leo.post(`${linkPath}/claim`)).body.code).toBe('CLAIM_LINK_INVALID');
  });

  it.each([
    ['blocks the recorder', () => leo.put(`/blocks/${olga.id}`)],
    ['deletes their account', () => leo.delete('/me')],
  ])('is withdrawn when the claimant %s', async (_, leave) => {
    await requestClaim(leo);

    await leave();

    expect((await olga.get('/guests')).body.claims).toEqual([]);
  });
});
