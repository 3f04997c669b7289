import { normalizeSingleLineText, PLAYER_POSITIONS, type PlayerPosition } from '@rondo/football-rules/input';
import { GUEST_NAME_LENGTH, parseShirtNumber, SHIRT_NUMBER_RANGE } from '@rondo/football-rules/lineup';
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

function createShirtNumberSchema(otherMembers: readonly TeamMember[]): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const shirtNumber = parseShirtNumber(text);
    if (shirtNumber === 'invalid') {
      context.addIssue(i18n.t('teams:roster.shirtNumberRange', SHIRT_NUMBER_RANGE));
      return z.NEVER;
    }
    const conflictingMember = otherMembers.find(member => member.shirtNumber === shirtNumber);
    if (conflictingMember && shirtNumber !== null) {
      context.addIssue(i18n.t('teams:roster.shirtNumberTaken', { name: conflictingMember.name, shirtNumber }));
    }
    return shirtNumber;
  });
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
    shirtNumber: createShirtNumberSchema(otherMembers),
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
