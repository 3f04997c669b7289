import fc from 'fast-check';
import { applyPlayStateUpdate, createPlayStateUpdate } from './matchUpdate';
import { actionFactory } from './testing/arbitraries';
import { buildGoal, startMatch, type TestMatch } from './testing/builders';

function getPlayState({ state: { status, clockState, events, shootout } }: TestMatch, matchVersion: number) {
  return { matchVersion, detailsVersion: 1, status, clockState, events, shootout };
}

describe('play state updates', () => {
  it('reproduce the later state across any run of commands', () => {
    fc.assert(
      fc.property(fc.array(fc.array(actionFactory, { maxLength: 4 }), { maxLength: 15 }), batches => {
        const match = startMatch();
        for (const [version, batch] of batches.entries()) {
          const previousState = getPlayState(match, version);
          batch.forEach(createAction => match.tryApply(createAction(match.state)));
          const state = getPlayState(match, version + 1);

          expect(applyPlayStateUpdate(previousState, createPlayStateUpdate(previousState, state))).toEqual(state);
        }
      }),
      { seed: 20260504 },
    );
  });

  it.each([{ matchVersion: 1 }, { detailsVersion: 2 }])('do not apply to a state with %j', difference => {
    const match = startMatch();
    const previousState = getPlayState(match, 2);
    match.apply(buildGoal('home', 'h5'));
    const update = createPlayStateUpdate(previousState, getPlayState(match, 3));

    expect(applyPlayStateUpdate({ ...previousState, ...difference }, update)).toBeNull();
  });
});
