import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MATCH_ID } from '../../../../../dev/testing/matchFixtures';
import { advanceTime, renderScreen } from '../../../../../dev/testing/render';
import * as textModule from '../../../shared/components/Text';
import { i18n } from '../../../shared/i18n';
import {
  buildCard,
  buildGoal,
  buildViewedMatch,
  KICK_OFF_TIME,
  startMatch,
} from '../../../shared/match/testing/viewedMatch';
import { MatchDetailScreen } from './MatchDetailScreen';

const textSpy = jest.spyOn(textModule, 'Text');
const listRenderedTexts = () => textSpy.mock.calls.flatMap(([{ children }]) => children).filter(Boolean);

async function renderMatchDetail(testMatch, overrides = {}, preview = null) {
  jest.setSystemTime(testMatch.now);
  const onCommit = jest.fn();
  const view = await renderScreen(
    <Profiler id="matchDetail" onRender={onCommit}>
      <MatchDetailScreen />
    </Profiler>,
    {
      params: { matchId: MATCH_ID },
      api: {
        [`GET /matches/${MATCH_ID}`]: () => buildViewedMatch(testMatch, overrides),
        [`GET /matches/${MATCH_ID}/preview`]: { preview },
      },
    },
  );
  await advanceTime(2000);
  onCommit.mockClear();
  textSpy.mockClear();
  return { ...view, onCommit };
}

async function receiveAction(socket, testMatch, action) {
  const previousVersion = buildViewedMatch(testMatch).matchVersion;
  testMatch.apply(action);
  const { id, matchVersion, detailsVersion, status, score, shootout, clockState, events } = buildViewedMatch(testMatch);
  const update = { id, matchVersion, previousVersion, detailsVersion, status, score, shootout, clockState, events };
  act(() =>
    socket.receive('match:updated', { ...update, firstEventIndex: 0, lastClientSeq: 0, lastHeartbeatAt: null }),
  );
  await advanceTime(50);
}

it('renders only the clock, once, when the minute changes', async () => {
  const { onCommit } = await renderMatchDetail(startMatch());

  await advanceTime(60_000);

  expect(onCommit).toHaveBeenCalledTimes(1);
  expect(listRenderedTexts()).toEqual(["2'"]);
});

it('does not render earlier timeline rows again for a goal', async () => {
  const testMatch = startMatch();
  testMatch.apply(buildCard('away', 'a2', 'yellow'));
  const { socket } = await renderMatchDetail(testMatch);

  await receiveAction(socket, testMatch, buildGoal('home', 'h5'));

  expect(listRenderedTexts()).toContain('Player H5');
  expect(listRenderedTexts()).not.toContain('Player A2');
});

it('announces a change of score', async () => {
  const testMatch = startMatch();
  const { socket } = await renderMatchDetail(testMatch);

  await receiveAction(socket, testMatch, buildGoal('away', 'a5'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Reds 0, Blues 1');
});

describe('a golazo', () => {
  const golazo = buildGoal('home', 'h5', { golazo: true });
  const queryCelebration = () => screen.queryByText(i18n.t('recording:golazo'), { includeHiddenElements: true });

  it('is celebrated when it is scored while the screen is open', async () => {
    const testMatch = startMatch();
    const { socket } = await renderMatchDetail(testMatch);
    testMatch.now = Date.now();

    await receiveAction(socket, testMatch, golazo);

    expect(queryCelebration()).not.toBeNull();
  });

  it('is not celebrated when it was scored before the screen opened', async () => {
    const testMatch = startMatch();
    const { socket } = await renderMatchDetail(testMatch);

    await receiveAction(socket, testMatch, golazo);

    expect(queryCelebration()).toBeNull();
  });
});

it('says when the recorder was last heard, from three minutes on', async () => {
  await renderMatchDetail(startMatch(), { lastHeartbeatAt: KICK_OFF_TIME - 170_000 });
  expect(screen.queryByText(/Last update/)).toBeNull();

  await advanceTime(70_000);

  expect(screen.getByText('Last update 4 min ago')).toBeOnTheScreen();
});

it('shows Reconnecting and polls the score while the socket is down', async () => {
  const testMatch = startMatch();
  const { socket } = await renderMatchDetail(testMatch);

  act(() => void socket.disconnect());
  testMatch.apply(buildGoal('home', 'h5'));
  await advanceTime(10_100);

  expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reds 1, Blues 0')).toBeOnTheScreen();
});

describe('the Preview tab', () => {
  const queryPreviewTab = () => screen.queryByRole('tab', { name: 'Preview' });
  const preview = { homeWinPct: 40, drawPct: 20, awayWinPct: 40 };

  it('is hidden for a live match without a preview', async () => {
    await renderMatchDetail(startMatch());

    expect(queryPreviewTab()).toBeNull();
  });

  it('is shown for a live match with a preview', async () => {
    await renderMatchDetail(startMatch(), {}, preview);

    expect(queryPreviewTab()).toBeOnTheScreen();
  });

  it('is hidden after the final whistle', async () => {
    const testMatch = startMatch();
    testMatch.apply({ kind: 'finish' });

    await renderMatchDetail(testMatch, {}, preview);

    expect(queryPreviewTab()).toBeNull();
  });
});
