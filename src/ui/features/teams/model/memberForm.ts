import { normalizeSingleLineText, PLAYER_POSITIONS, type PlayerPosition } from '@rondo/football-rules/input';
import { GUEST_NAME_LENGTH, SHIRT_NUMBER_RANGE } from '@rondo/football-rules/lineup';
import { z } from 'zod';
import type { TeamMember } from '../../../../data/api/endpoints.generated';
import { i18n } from '../../../shared/i18n';

export interface MemberFormValues {
  /** Undefined for a registered player. */
  guestName?: string;
  position: PlayerPosition;
  shirtNumber: string;
  isCaptain: boolean;
}

export type MemberFormOutput = Omit<MemberFormValues, 'shirtNumber'> & { shirtNumber: number | null };

function parseShirtNumber(text: string): number | null {
  const digits = text.normalize('NFKC').replace('#', '').trim();
  return digits === '' ? null : Number(digits);
}

function findShirtNumberProblem(shirtNumber: number, otherMembers: readonly TeamMember[]): string | undefined {
  if (!Number.isInteger(shirtNumber) || shirtNumber < SHIRT_NUMBER_RANGE.min || shirtNumber > SHIRT_NUMBER_RANGE.max) {
    return i18n.t('teams:roster.shirtNumberRange', SHIRT_NUMBER_RANGE);
  }
  const wearer = otherMembers.find(member => member.shirtNumber === shirtNumber);
  return wearer && i18n.t('teams:roster.shirtNumberTaken', { name: wearer.name, shirtNumber });
}

export function createMemberFormSchema(
  otherMembers: readonly TeamMember[],
): z.ZodType<MemberFormOutput, MemberFormValues> {
  const nameMessage = i18n.t('teams:roster.guestNameLength', GUEST_NAME_LENGTH);
  return z.object({
    guestName: z
      .string()
      .overwrite(normalizeSingleLineText)
      .min(GUEST_NAME_LENGTH.min, nameMessage)
      .max(GUEST_NAME_LENGTH.max, nameMessage)
      .optional(),
    position: z.enum(PLAYER_POSITIONS),
    shirtNumber: z
      .string()
      .transform(parseShirtNumber)
      .superRefine((shirtNumber, context) => {
        const problem = shirtNumber === null ? undefined : findShirtNumberProblem(shirtNumber, otherMembers);
        if (problem) {
          context.addIssue(problem);
        }
      }),
    isCaptain: z.boolean(),
  });
}

/** Without a member, the form adds a guest. */
export function getMemberValues(member: TeamMember | undefined): MemberFormValues {
  return {
    guestName: member ? (member.guestName ?? undefined) : '',
    position: member?.position ?? 'MID',
    shirtNumber: String(member?.shirtNumber ?? ''),
    isCaptain: member?.role === 'captain',
  };
}
