import { SIDES, type Side } from '@rondo/football-rules/lineup';
import type { PreviewInput, PreviewPlayer } from '../../gateways/previewGenerator';
import type { PlayerProfile } from './profileRepository';
import type { StoredSpotlight } from './schemas';
import { listPlayerReasons, type ScoredReason } from './spotlightReasons';

export const SPOTLIGHTS_PER_SIDE = 2;

// A kind of reason that is already shown counts for less, so that the four lines differ.
const REPEATED_KIND_FACTOR = 0.6;

type Profiles = ReadonlyMap<string, PlayerProfile>;
type Candidate = Omit<StoredSpotlight, 'reason'> & { reason: ScoredReason };

function getGuestReason({ guestName }: PreviewPlayer): ScoredReason {
  return { kind: 'guest', count: 0, matchCount: 0, score: guestName === null ? 0 : 0.01 };
}

function listCandidates(input: PreviewInput, side: Side, profiles: Profiles): Candidate[] {
  return input[side].players.flatMap(player => {
    const profile = profiles.get(player.userId ?? '');
    const reasons = profile ? listPlayerReasons(profile) : [getGuestReason(player)];
    return reasons.map(reason => ({ side, playerId: player.playerId, userId: player.userId, reason }));
  });
}

/** Selects the two players of each side with the most remarkable reasons, home side first. */
export function selectSpotlights(input: PreviewInput, profiles: Profiles): StoredSpotlight[] {
  const selected: Candidate[] = [];
  const getScore = ({ reason }: Candidate): number =>
    reason.score * REPEATED_KIND_FACTOR ** selected.filter(other => other.reason.kind === reason.kind).length;

  for (const side of SIDES) {
    let candidates = listCandidates(input, side, profiles);
    for (let index = 0; index < SPOTLIGHTS_PER_SIDE; index += 1) {
      const [best] = candidates.toSorted((first, second) => getScore(second) - getScore(first));
      if (best) {
        selected.push(best);
        candidates = candidates.filter(candidate => candidate.playerId !== best.playerId);
      }
    }
  }
  return selected.map(({ reason: { kind, count, matchCount }, ...player }) => ({
    ...player,
    reason: { kind, count, matchCount },
  }));
}
