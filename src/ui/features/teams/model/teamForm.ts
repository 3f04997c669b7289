import { normalizeSingleLineText } from '@rondo/football-rules/input';
import { normalizeShortName, TEAM_NAME_LENGTH, TEAM_SHORT_NAME_LENGTH } from '@rondo/football-rules/team';
import { z } from 'zod';
import type { Account, Team } from '../../../../data/api/endpoints.generated';
import { i18n } from '../../../shared/i18n';
import type { CityChoice } from '../../../shared/profile';
import { getKit } from '../../../shared/theme';

export interface TeamFormValues {
  name: string;
  shortName: string;
  firstColour: string;
  secondColour: string;
  location: CityChoice;
}

export function createTeamFormSchema(): z.ZodType<TeamFormValues, TeamFormValues> {
  const nameMessage = i18n.t('teams:form.nameLength', TEAM_NAME_LENGTH);
  const shortNameMessage = i18n.t('teams:form.shortNameLength', TEAM_SHORT_NAME_LENGTH);
  return z.object({
    name: z
      .string()
      .overwrite(normalizeSingleLineText)
      .min(TEAM_NAME_LENGTH.min, nameMessage)
      .max(TEAM_NAME_LENGTH.max, nameMessage),
    shortName: z
      .string()
      .overwrite(normalizeShortName)
      .min(TEAM_SHORT_NAME_LENGTH.min, shortNameMessage)
      .max(TEAM_SHORT_NAME_LENGTH.max, shortNameMessage),
    firstColour: z.string(),
    secondColour: z.string(),
    location: z.custom<CityChoice>().refine(({ city }) => city !== '', i18n.t('teams:form.cityRequired')),
  });
}

/** A new team starts in its creator's city, in a kit that depends on the creator, so that defaults vary. */
export function getDefaultValues(team: Team | undefined, account: Account): TeamFormValues {
  const [firstColour, secondColour] = getKit(team ?? { name: account.id });
  const { country, city, cityId } = team ?? account;
  return {
    name: team?.name ?? '',
    shortName: team?.shortName ?? '',
    firstColour,
    secondColour,
    location: { country, city, cityId },
  };
}
