import { authErrors } from './auth';
import { commonErrors } from './common';
import { lineupErrors } from './lineup';
import { matchErrors } from './match';
import { previewErrors } from './preview';
import { rankingsErrors } from './rankings';
import { socialErrors } from './social';
import { streamingErrors } from './streaming';
import { teamsErrors } from './teams';
import { tournamentsErrors } from './tournaments';
import { weeklyGameErrors } from './weeklyGame';

/** Texts by API or rule error code. A text can interpolate the fields of the error's `details`. */
export const errors = {
  ...authErrors,
  ...commonErrors,
  ...lineupErrors,
  ...matchErrors,
  ...previewErrors,
  ...rankingsErrors,
  ...socialErrors,
  ...streamingErrors,
  ...teamsErrors,
  ...tournamentsErrors,
  ...weeklyGameErrors,
} as const;
