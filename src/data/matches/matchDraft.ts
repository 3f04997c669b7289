import type { MatchFormat } from '@rondo/football-rules/lineup';
import { createMatchState } from '@rondo/football-rules/match';
import { suggestShortName } from '@rondo/football-rules/team';
import type { Account, EditMatchApiArg, Match, MatchSide } from '../api/endpoints.generated';

/** A team, or an ad-hoc side whose `teamId` is null. */
export interface SideDetails extends Omit<MatchSide, 'shortName'> {
  shortName: string | null;
}

export interface MatchDetails {
  format: MatchFormat;
  halfMinutes: number;
  /** ISO 8601. */
  scheduledAt: string;
  venue: string | null;
  home: SideDetails;
  away: SideDetails;
}

export function toRequestBody({ home, away, ...details }: MatchDetails): EditMatchApiArg['body'] {
  const toSideInput = ({ teamId, name, colours }: SideDetails): EditMatchApiArg['body']['home'] => ({
    teamId,
    name,
    colours,
  });
  return { ...details, home: toSideInput(home), away: toSideInput(away) };
}

function toMatchFields({ home, away, ...details }: MatchDetails): Pick<Match, keyof MatchDetails> {
  const toSide = (side: SideDetails): MatchSide => ({
    ...side,
    shortName: side.shortName ?? suggestShortName(side.name),
  });
  return { ...details, home: toSide(home), away: toSide(away) };
}

/** Returns the fields that an edit changes. As on the server, another format clears the line-ups. */
export function getEditedFields(match: Match, details: MatchDetails): Partial<Match> {
  return { ...toMatchFields(details), ...(details.format !== match.format && { lineups: { home: null, away: null } }) };
}

/** Returns the match as the server will create it, for display and recording until then. */
export function createMatchDraft(id: string, details: MatchDetails, recorder: Account): Match {
  return {
    ...createMatchState({ ...details, requiresWinner: false }),
    ...toMatchFields(details),
    id,
    startsAt: details.scheduledAt,
    matchVersion: 0,
    detailsVersion: 0,
    score: { home: 0, away: 0 },
    rated: false,
    viewerCount: 0,
    lastHeartbeatAt: null,
    fixture: null,
    stream: null,
    ratingChange: null,
    players: [],
    recorder: { userId: recorder.id, displayName: recorder.displayName, recorderEpoch: 1, lastClientSeq: 0 },
    permissions: {
      isRecorder: true,
      isRecordingDevice: true,
      canEdit: true,
      editableLineupSides: ['home', 'away'],
      canTakeOver: false,
      canReclaim: false,
      canCorrect: false,
      canStream: true,
      canSeePrivateDetails: true,
    },
  };
}
