export interface Pairing<Team> {
  home: Team;
  away: Team;
}

/** One round of the circle method. `circleSize` is odd, and the team at `roundIndex` is left out of the circle. */
function pairCircleIndexes(circleSize: number, roundIndex: number): Pairing<number>[] {
  return Array.from({ length: (circleSize - 1) / 2 }, (_, pairIndex) => {
    const distance = pairIndex + 1;
    const forwardIndex = (roundIndex + distance) % circleSize;
    const backwardIndex = (roundIndex - distance + circleSize) % circleSize;
    // Alternating by distance makes each team alternate between home and away.
    return distance % 2 === 1
      ? { home: forwardIndex, away: backwardIndex }
      : { home: backwardIndex, away: forwardIndex };
  });
}

function pairFirstLegIndexes(teamCount: number): Pairing<number>[][] {
  const hasFixedTeam = teamCount % 2 === 0;
  const circleSize = hasFixedTeam ? teamCount - 1 : teamCount;
  return Array.from({ length: circleSize }, (_, roundIndex) => {
    const pairings = pairCircleIndexes(circleSize, roundIndex);
    if (!hasFixedTeam) {
      return pairings;
    }
    const fixedPairing =
      roundIndex % 2 === 0 ? { home: roundIndex, away: circleSize } : { home: circleSize, away: roundIndex };
    return [fixedPairing, ...pairings];
  });
}

/** Returns the rounds of a round robin. The second leg repeats the first with sides exchanged. */
export function generateRoundRobin<Team>(teams: readonly Team[], legs: number): Pairing<Team>[][] {
  const firstLeg = pairFirstLegIndexes(teams.length).map(round =>
    round.map(({ home, away }) => ({ home: teams[home] as Team, away: teams[away] as Team })),
  );
  if (legs === 1) {
    return firstLeg;
  }
  return [...firstLeg, ...firstLeg.map(round => round.map(({ home, away }) => ({ home: away, away: home })))];
}
