import type { Participant } from '@rondo/football-rules/lineup';
import type { OddsRequest, OddsSide } from '../routes/previews/oddsService';
import type { PreviewContent } from '../routes/previews/schemas';

export interface PreviewPlayer extends Pick<Participant, 'userId' | 'guestName' | 'shirtNumber'> {
  /** A participant id, or a roster member id for a side without a line-up. */
  playerId: string;
}

export interface PreviewSide extends OddsSide {
  players: PreviewPlayer[];
}

export interface PreviewInput extends OddsRequest {
  matchId: string;
  home: PreviewSide;
  away: PreviewSide;
}

export type GeneratedPreview = Omit<PreviewContent, 'unannouncedSides'>;

export interface PreviewGenerator {
  generatePreview(input: PreviewInput): Promise<GeneratedPreview>;
}
