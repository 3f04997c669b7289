import { MINUTE_MS } from '@rondo/football-rules/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildErrorResponse, renderScreen } from '../../../../../../dev/testing/render';
import { PreviewTab } from './PreviewTab';

const lineup = { formation: '1-1', participants: [] };
const match = {
  id: 'match-1',
  matchVersion: 1,
  detailsVersion: 1,
  status: 'scheduled',
  home: { name: 'Reds' },
  away: { name: 'Blues' },
  lineups: { home: lineup, away: lineup },
  permissions: { editableLineupSides: [] },
};

function buildPreview(homeWinPct, waitMs) {
  return {
    homeWinPct,
    drawPct: 20,
    awayWinPct: 80 - homeWinPct,
    form: { home: [], away: [] },
    unannouncedSides: [],
    spotlights: [],
    facts: [],
    generatedAt: new Date().toISOString(),
    canRegenerateAt: new Date(Date.now() + waitMs).toISOString(),
    isOutdated: false,
  };
}

function renderPreview(preview, regenerate) {
  const stored = { preview };
  const api = {
    'GET /matches/match-1/preview': () => stored,
    'POST /matches/match-1/preview': () => regenerate(stored),
  };
  return renderScreen(<PreviewTab match={match} />, { api });
}

async function pressRegenerate() {
  fireEvent.press(screen.getByRole('button', { name: 'Regenerate' }));
  await advanceTime(100);
}

it('counts down to the Regenerate button', async () => {
  await renderPreview(buildPreview(50, MINUTE_MS));
  expect(screen.getByText('You can regenerate it in 1 min')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS + 1000);

  expect(screen.getByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
});

it('shows the regenerated percentages', async () => {
  await renderPreview(buildPreview(50, 0), stored => (stored.preview = buildPreview(65, 60 * MINUTE_MS)));

  await pressRegenerate();

  expect(screen.getByLabelText('Reds win 65%, draw 20%, Blues win 15%')).toBeOnTheScreen();
});

it('keeps the old preview when regenerating fails', async () => {
  await renderPreview(buildPreview(50, 0), () => buildErrorResponse(503, 'PREVIEW_UNAVAILABLE'));

  await pressRegenerate();

  expect(screen.getByText('Preview unavailable, try later')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reds win 50%, draw 20%, Blues win 30%')).toBeOnTheScreen();
});
