import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useAddTeamMemberMutation,
  useUpdateTeamMemberMutation,
  type Team,
  type TeamMember,
} from '../../../../data/api/endpoints.generated';
import { useStoreTeam } from '../../../../data/teams/useStoreTeam';
import { Banner, Button, FormTextField, Toggle, useSheetDiscardGuard } from '../../../shared/components';
import { PositionPicker } from '../../../shared/profile';
import { getErrorMessage } from '../../../shared/i18n';
import {
  createMemberFormSchema,
  getMemberValues,
  type MemberFormOutput,
  type MemberFormValues,
} from '../model/memberForm';

interface MemberFormProps {
  team: Team;
  /** The member to edit. Without one, the form adds a guest. */
  member?: TeamMember;
  /** The input of a form that was closed without saving, as `onChangeDraft` reported it. */
  draft?: MemberFormValues;
  onChangeDraft?: (draft: MemberFormValues) => void;
  onSaved: () => void;
}

export function MemberForm({ team, member, draft, onChangeDraft, onSaved }: MemberFormProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const storeTeam = useStoreTeam();
  const [addMember] = useAddTeamMemberMutation();
  const [updateMember] = useUpdateTeamMemberMutation();
  const { control, formState, handleSubmit, setError, subscribe } = useForm({
    resolver: zodResolver(createMemberFormSchema(team.members.filter(({ id }) => id !== member?.id))),
    defaultValues: draft ?? getMemberValues(member),
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChangeDraft?.({ ...values }) }),
    [subscribe, onChangeDraft],
  );
  // A caller that keeps the draft loses nothing when the sheet closes.
  useSheetDiscardGuard(formState.isDirty && onChangeDraft === undefined);
  const { field: position } = useController({ control, name: 'position' });
  const { field: isCaptain } = useController({ control, name: 'isCaptain' });
  const isGuest = !member?.userId;
  const isOwner = member?.userId === team.ownerId;

  async function saveMember({ isCaptain: hasCaptainRole, ...details }: MemberFormOutput): Promise<void> {
    const { data: updatedTeam, error } = await (member
      ? updateMember({
          id: team.id,
          memberId: member.id,
          body: { ...details, role: hasCaptainRole ? 'captain' : 'player' },
        })
      : addMember({ id: team.id, body: { ...details, guestName: details.guestName ?? '' } }));
    if (updatedTeam) {
      storeTeam(updatedTeam);
      onSaved();
    } else {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <>
      {isGuest && (
        <FormTextField
          control={control}
          name="guestName"
          label={t('roster.guestName')}
          hint={t('roster.guestNameHint')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <PositionPicker label={t('roster.position')} value={position.value} onChange={position.onChange} />
      <FormTextField
        control={control}
        name="shirtNumber"
        label={t('roster.shirtNumber')}
        placeholder={t('common:optional')}
        inputMode="numeric"
      />
      {!isGuest && (
        <Toggle
          label={t('captain')}
          description={t(isOwner ? 'roster.ownerHint' : 'roster.captainHint')}
          value={isCaptain.value}
          onChange={isCaptain.onChange}
          disabled={isOwner}
        />
      )}
      {formState.errors.root?.message ? <Banner tone="error" message={formState.errors.root.message} /> : null}
      <Button
        label={t(member ? 'common:save' : 'roster.addGuest')}
        loading={formState.isSubmitting}
        onPress={() => void handleSubmit(saveMember)()}
      />
    </>
  );
}
