import { createEmptyLineup } from '@rondo/football-rules/lineup';
import { addParticipant } from './lineupEdits';
import { planSaveSteps } from './saveSteps';

function buildLineup(...userIds) {
  return userIds.reduce(
    (lineup, userId) => addParticipant(lineup, userId, { userId, guestName: null }, 'starter'),
    createEmptyLineup(3),
  );
}

const SAVED_LINEUPS = { home: buildLineup('ana'), away: buildLineup('ben') };

it('saves only the edited side', () => {
  const away = buildLineup('ben', 'cal');

  expect(planSaveSteps(SAVED_LINEUPS, { away })).toEqual([{ side: 'away', lineup: away }]);
});

it('saves a side without players as having no line-up', () => {
  expect(planSaveSteps(SAVED_LINEUPS, { home: buildLineup() })).toEqual([{ side: 'home', lineup: null }]);
});

it('saves the side that gives up a player first', () => {
  const steps = planSaveSteps(SAVED_LINEUPS, { home: buildLineup('ana', 'ben'), away: buildLineup('cal') });

  expect(steps.map(step => step.side)).toEqual(['away', 'home']);
});

it('clears one side first when the sides exchange players', () => {
  const edits = { home: buildLineup('ben'), away: buildLineup('ana') };

  expect(planSaveSteps(SAVED_LINEUPS, edits)).toEqual([
    { side: 'away', lineup: null },
    { side: 'home', lineup: edits.home },
    { side: 'away', lineup: edits.away },
  ]);
});
