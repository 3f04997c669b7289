import { getOpposingSide, type Side } from '@rondo/football-rules/lineup';
import type { PreviewFact, SpotlightReason } from '../../../../../data/api/endpoints.generated';
import { i18n } from '../../../../shared/i18n';
import { formatScore, type MatchSides } from '../../../../shared/match';

const t = i18n.getFixedT(null, 'preview');

export function describeSpotlight(reason: SpotlightReason): string {
  return t(`reason.${reason.kind}`, {
    count: reason.count,
    period: t('period.recent', { count: reason.matchCount }),
    meetings: t('meetings.recent', { count: reason.matchCount }),
  });
}

/** Orders a home and an away figure from the point of view of the side with the larger one. */
function rankSides(home: number, away: number): { leader: Side; larger: number; smaller: number } {
  return { leader: home >= away ? 'home' : 'away', larger: Math.max(home, away), smaller: Math.min(home, away) };
}

function describeHeadToHead(fact: Extract<PreviewFact, { kind: 'headToHead' }>, sides: MatchSides): string {
  const matchCount = fact.homeWinCount + fact.drawCount + fact.awayWinCount;
  const { leader, larger: winCount, smaller: lossCount } = rankSides(fact.homeWinCount, fact.awayWinCount);
  if (winCount === lossCount) {
    return t('fact.headToHeadLevel', { count: winCount, matchCount });
  }
  const names = { team: sides[leader].name, opponent: sides[getOpposingSide(leader)].name };
  return t(lossCount === 0 ? 'fact.headToHeadUnbeaten' : 'fact.headToHeadLead', {
    ...names,
    winCount,
    lossCount,
    matchCount,
  });
}

export function describeFact(fact: PreviewFact, sides: MatchSides): string {
  switch (fact.kind) {
    case 'headToHead':
      return describeHeadToHead(fact, sides);
    case 'lastMeeting': {
      const { leader, larger, smaller } = rankSides(fact.home, fact.away);
      const values = { team: sides[leader].name, score: formatScore({ home: larger, away: smaller }) };
      return t(larger === smaller ? 'fact.lastMeetingDrawn' : 'fact.lastMeetingWon', values);
    }
    case 'averageRating':
      return t('fact.averageRating', {
        home: fact.home,
        away: fact.away,
        homeTeam: sides.home.name,
        awayTeam: sides.away.name,
      });
    case 'firstMeeting':
    case 'littleHistory':
      return t(`fact.${fact.kind}`);
    default:
      return t(`fact.${fact.kind}`, { team: sides[fact.side].name, count: fact.count, matchCount: fact.matchCount });
  }
}
