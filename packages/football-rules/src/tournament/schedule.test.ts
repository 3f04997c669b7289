import fc from 'fast-check';
import { isNextFixture, scheduleFixtures } from '.';
import { buildTournament, listEntrantIds, PROPERTY_OPTIONS, tournamentArbitrary } from './testing/tournaments';

const startsAt = new Date('2027-06-05T10:00:00Z');

function bookFixtures({ fixtures }, pitchCount: number) {
  const bookings = scheduleFixtures(fixtures, { startsAt, pitchCount, slotMinutes: 15 });
  return [...bookings].map(([fixture, { scheduledAt, pitch }]) => ({
    ...fixture,
    pitch,
    time: scheduledAt.toISOString().slice(11, 16),
    slotIndex: (scheduledAt.getTime() - startsAt.getTime()) / (15 * 60_000),
  }));
}

function listAppearances(booked) {
  return booked.flatMap(({ slotIndex, homeEntrantId, awayEntrantId }) =>
    [homeEntrantId, awayEntrantId].filter(Boolean).map(entrantId => ({ entrantId, slotIndex })),
  );
}

function countConsecutiveAppearances(booked) {
  const appearances = listAppearances(booked);
  const keys = new Set(appearances.map(({ entrantId, slotIndex }) => `${entrantId}@${slotIndex}`));
  return appearances.filter(({ entrantId, slotIndex }) => keys.has(`${entrantId}@${slotIndex + 1}`)).length;
}

describe('2 groups of 5 on 2 pitches, in 15-minute slots from 10:00', () => {
  const booked = bookFixtures(buildTournament({ format: 'mixed', groupsCount: 2 }, listEntrantIds(10)), 2);

  it('books 23 fixtures', () => {
    expect(booked).toHaveLength(23);
  });

  it('leaves a slot of rest before the semi-finals and before the final', () => {
    const knockoutTimes = booked.filter(fixture => fixture.stage === 'knockout').map(fixture => fixture.time);

    expect(knockoutTimes).toEqual(['12:45', '12:45', '13:15']);
  });

  it('rests every team between its group matches', () => {
    expect(countConsecutiveAppearances(booked)).toBe(0);
  });
});

it.each([
  [6, 1],
  [8, 1],
  [12, 2],
  [20, 3],
])('rests every team of a league of %i on %i pitches', (teamCount, pitchCount) => {
  expect(countConsecutiveAppearances(bookFixtures(buildTournament({}, listEntrantIds(teamCount)), pitchCount))).toBe(0);
});

describe('any tournament', () => {
  function assertSchedules(assertBooked) {
    fc.assert(
      fc.property(tournamentArbitrary, fc.integer({ min: 1, max: 32 }), (state, pitchCount) => {
        assertBooked(bookFixtures(state, pitchCount), state, pitchCount);
      }),
      PROPERTY_OPTIONS,
    );
  }

  it('books every fixture except byes on a free pitch', () => {
    assertSchedules((booked, state, pitchCount) => {
      const bookingKeys = new Set(booked.map(({ slotIndex, pitch }) => `${pitch}@${slotIndex}`));

      expect(bookingKeys.size).toBe(state.fixtures.filter(fixture => fixture.outcome !== 'bye').length);
      expect(Math.max(...booked.map(fixture => fixture.pitch))).toBeLessThanOrEqual(pitchCount);
    });
  });

  it('books no team twice in a slot', () => {
    assertSchedules(booked => {
      const keys = listAppearances(booked).map(({ entrantId, slotIndex }) => `${entrantId}@${slotIndex}`);

      expect(new Set(keys).size).toBe(keys.length);
    });
  });

  it('books a knockout fixture a slot of rest after everything that it depends on', () => {
    assertSchedules(booked => {
      const earlyFixtures = booked
        .filter(fixture => fixture.stage === 'knockout')
        .filter(fixture =>
          booked.some(
            other =>
              (other.stage === 'round_robin' || isNextFixture(other, fixture)) &&
              other.slotIndex + 1 >= fixture.slotIndex,
          ),
        );

      expect(earlyFixtures).toEqual([]);
    });
  });
});
