import { formatClockMinute, type MatchAction } from '@rondo/football-rules/match';
import { MINUTE_MS, SECOND_MS } from '@rondo/football-rules/time';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/testServer';
import { buildGoal, buildLineup, buildResult, createPlayers, scheduleMatch, startMatch } from './support';

const server = setUpTestServer();

const buildEvent = (details): MatchAction => ({ kind: 'recordEvent', details: { side: 'home', ...details } });
const buildCard = (playerId, cardColour) => buildEvent({ type: 'card', playerId, cardColour });
const buildSubstitution = (offId, onId) => buildEvent({ type: 'sub', offId, onId });

async function getRejectionCode(recorder, action: MatchAction) {
  return (await recorder.send(action)).body.rejection?.error.code ?? null;
}

/** Home has five guests on the pitch and one on the bench. */
async function startGuestMatch(details = {}) {
  const recorder = await startMatch(server, {
    recorder: await server.createPlayer(),
    home: [...'ABCDEF'],
    away: [],
    details,
  });
  const [starterId, teammateId, , , , substituteId] = recorder.match.lineups.home.participants.map(
    participant => participant.participantId,
  );
  return { recorder, starterId, teammateId, substituteId };
}

async function getOwnResult(player, recorder) {
  return (await player.get(`${recorder.path}/summary`)).body.viewer;
}

describe('a line-up', () => {
  function buildLineupWithoutGoalkeeper() {
    const lineup = buildLineup([...'ABCDE']);
    lineup.participants[4].slot = 1;
    return lineup;
  }

  function buildLineupWithTwoGoalkeepers() {
    const lineup = buildLineup([...'ABCDE']);
    lineup.participants[0].slot = 0;
    return lineup;
  }

  it.each([
    ['a formation of another format', { ...buildLineup([]), formation: '4-4-2' }, 'FORMATION_INVALID'],
    ['no goalkeeper', buildLineupWithoutGoalkeeper(), 'GOALKEEPER_REQUIRED'],
    ['two goalkeepers', buildLineupWithTwoGoalkeepers(), 'SLOT_INVALID'],
    ['six substitutes in a 5v5', buildLineup([...'ABCDEFGHIJK']), 'BENCH_TOO_LARGE'],
  ])('is refused with %s', async (_, lineup, expectedCode) => {
    const recorder = await scheduleMatch(server, await server.createPlayer());

    expect(await getRejectionCode(recorder, { kind: 'changeLineup', side: 'home', lineup })).toBe(expectedCode);
  });

  it('can be missing at kick-off, which leaves the match unrated and the side’s goals without a player', async () => {
    const players = await createPlayers(server, 2);
    const recorder = await scheduleMatch(server, players[0]);

    await recorder.record({ kind: 'kickOff', lineups: { home: buildLineup(players), away: null } }, buildGoal('away'));

    expect(recorder.match).toMatchObject({ rated: false, score: { away: 1 }, events: [{}, { playerId: null }] });
  });
});

describe('the clock', () => {
  const formatMinute = ({ match }) => formatClockMinute(match, server.clock.now().getTime());

  it('stops counting at the added minutes', async () => {
    const { recorder } = await startGuestMatch({ halfMinutes: 45 });
    await recorder.record({ kind: 'setAddedTime', addedMinutes: 2 });

    server.clock.advance(50 * MINUTE_MS);

    expect(formatMinute(recorder)).toBe("45+2'");
  });

  it('starts the second half of a 45-minute match at minute 46', async () => {
    const { recorder } = await startGuestMatch({ halfMinutes: 45 });
    server.clock.advance(48 * MINUTE_MS);

    await recorder.record({ kind: 'endFirstHalf' }, { kind: 'startSecondHalf' }, buildGoal('home'));

    expect(recorder.match.clockState).toMatchObject({ period: 2, elapsedSec: 0 });
    expect(recorder.match.events.at(-1)).toMatchObject({ minute: 46, addedMinute: 0 });
  });

  it('runs on as if uninterrupted when the end of the half is undone', async () => {
    const { recorder } = await startGuestMatch();
    server.clock.advance(10 * MINUTE_MS + 30 * SECOND_MS);
    const targetEventId = await recorder.record({ kind: 'endFirstHalf' });
    server.clock.advance(2 * MINUTE_MS);

    await recorder.record({ kind: 'undoEvent', targetEventId });

    expect(formatMinute(recorder)).toBe("13'");
  });

  it('has no third period', async () => {
    const { recorder } = await startGuestMatch();
    await recorder.record({ kind: 'endFirstHalf' }, { kind: 'startSecondHalf' });

    expect(await getRejectionCode(recorder, { kind: 'endFirstHalf' })).toBe('PERIOD_INVALID');
  });
});

describe('goals', () => {
  it('are scored and assisted by guests', async () => {
    const { recorder, starterId, teammateId } = await startGuestMatch();

    await recorder.record(buildGoal('home', starterId, { assistId: teammateId }));

    expect(recorder.match.events.at(-1)).toMatchObject({ playerId: starterId, assistId: teammateId });
  });

  it('credit an own goal to the other side and to no player', async () => {
    const home = await createPlayers(server, 2);
    const recorder = await startMatch(server, { home, away: [] });
    const details = { tags: ['own_goal'], assistId: home[1].id, golazo: true };

    await recorder.record(buildGoal('home', home[0].id, details), { kind: 'finish' });

    expect(recorder.match.score).toEqual({ home: 0, away: 1 });
    for (const player of home) {
      const { body } = await player.get(`/players/${player.id}/insights`);
      expect(body).toMatchObject({ matchCount: 1, goals: 0, assists: 0, golazos: 0 });
    }
  });

  it('include a scored penalty once from either sheet, and no missed or saved one', async () => {
    const [player] = await createPlayers(server, 1);
    const recorder = await startMatch(server, { home: [player], away: [] });
    const penalties = ['scored', 'missed', 'saved'].map(penaltyResult =>
      buildEvent({ type: 'penalty', playerId: player.id, penaltyResult }),
    );

    await recorder.record(...penalties, buildGoal('home', player.id, { tags: ['penalty'] }), { kind: 'finish' });

    expect([recorder.match.score.home, (await getOwnResult(player, recorder)).goals]).toEqual([2, 2]);
  });

  it('have no scorer or minute in an entered result', async () => {
    const recorder = await scheduleMatch(server, await server.createPlayer());

    await recorder.record(buildResult(1, 1));

    expect(recorder.match.events.filter(event => event.type === 'goal')).toMatchObject([
      { side: 'home', playerId: null, minute: null },
      { side: 'away', playerId: null, minute: null },
    ]);
  });
});

describe('a substituted player', () => {
  it('cannot score while off', async () => {
    const { recorder, starterId, substituteId } = await startGuestMatch();
    await recorder.record(buildSubstitution(starterId, substituteId));

    expect(await getRejectionCode(recorder, buildGoal('home', starterId))).toBe('PLAYER_NOT_ON_PITCH');
  });

  it('can score after coming back on', async () => {
    const { recorder, starterId, substituteId } = await startGuestMatch();
    await recorder.record(buildSubstitution(starterId, substituteId), buildSubstitution(substituteId, starterId));

    expect(await getRejectionCode(recorder, buildGoal('home', starterId))).toBeNull();
  });
});

describe('cards', () => {
  it('can be shown to a guest on the bench', async () => {
    const { recorder, substituteId } = await startGuestMatch();

    expect(await getRejectionCode(recorder, buildCard(substituteId, 'yellow'))).toBeNull();
  });

  it.each([
    ['scoring', ({ starterId }) => buildGoal('home', starterId)],
    ['returning', ({ starterId, teammateId }) => buildSubstitution(teammateId, starterId)],
    ['being replaced', ({ starterId, substituteId }) => buildSubstitution(starterId, substituteId)],
  ])('stop a player with two yellows from %s', async (_, buildAction) => {
    const match = await startGuestMatch();
    await match.recorder.record(buildCard(match.starterId, 'yellow'), buildCard(match.starterId, 'yellow'));

    expect(await getRejectionCode(match.recorder, buildAction(match))).toBe('PLAYER_SENT_OFF');
  });

  it('restore the player with one undo of the second yellow', async () => {
    const { recorder, starterId } = await startGuestMatch();
    const targetEventId = await recorder.record(buildCard(starterId, 'yellow'), buildCard(starterId, 'yellow'));

    await recorder.record({ kind: 'undoEvent', targetEventId });

    expect(await getRejectionCode(recorder, buildGoal('home', starterId))).toBeNull();
  });
});
