import { getOpposingSide, type Side } from '@rondo/football-rules/lineup';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Icon, IconButton, Pressable, TeamBadge, TextField } from '../../../shared/components';
import { TeamPickerSheet } from '../../../shared/team/TeamPickerSheet';
import {
  createTeamSide,
  EMPTY_SIDES,
  toDisplayedSide,
  validateSide,
  type MatchFormValues,
} from '../model/matchFormValues';
import { KitSheet } from './KitSheet';

interface SideFieldProps {
  control: Control<MatchFormValues>;
  side: Side;
}

/** A typed name with a kit, or a team chosen from the picker. */
export function SideField({ control, side }: SideFieldProps): ReactElement {
  const { t } = useTranslation('matchForm');
  const [openSheet, setOpenSheet] = useState<'kit' | 'team' | null>(null);
  const opposingSide = getOpposingSide(side);
  const opposingTeamId = useWatch({ control, name: `${opposingSide}.teamId` });
  const { field, fieldState } = useController({
    control,
    name: side,
    rules: { deps: opposingSide, validate: (value, values) => validateSide(value, values[opposingSide]) },
  });
  const { value } = field;
  const isTeam = value.teamId !== null;
  const closeSheet = (): void => setOpenSheet(null);
  const displayedSide = toDisplayedSide(value, side);
  const badge = <TeamBadge team={displayedSide} size={30} />;

  return (
    <>
      <TextField
        ref={field.ref}
        label={t(`side.${side}`)}
        placeholder={t(`sidePlaceholder.${side}`)}
        autoCapitalize="words"
        autoCorrect={false}
        readOnly={isTeam}
        value={value.name}
        error={fieldState.error?.message}
        onChangeText={name => field.onChange({ ...value, name })}
        onBlur={field.onBlur}
        leading={
          isTeam ? (
            badge
          ) : (
            <Pressable
              role="button"
              label={t(`kit.${side}`)}
              onPress={() => setOpenSheet('kit')}
              style={{ flexDirection: 'row', alignItems: 'center', marginRight: -4 }}
            >
              {badge}
              <Icon name="menu-down" size={18} color="textSecondary" />
            </Pressable>
          )
        }
        trailing={
          isTeam ? (
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('removeTeam', { name: value.name })}
              onPress={() => field.onChange(EMPTY_SIDES[side])}
            />
          ) : (
            <Button
              compact
              variant="text"
              label={t('team')}
              accessibilityLabel={t(`chooseTeam.${side}`)}
              onPress={() => setOpenSheet('team')}
            />
          )
        }
      />
      <KitSheet
        visible={openSheet === 'kit'}
        title={t(`kit.${side}`)}
        side={displayedSide}
        onSelect={colours => field.onChange({ ...value, colours })}
        onClose={closeSheet}
      />
      <TeamPickerSheet
        visible={openSheet === 'team'}
        title={t(`chooseTeam.${side}`)}
        excludedTeamIds={[opposingTeamId]}
        onSelect={team => {
          field.onChange(createTeamSide(team));
          closeSheet();
        }}
        onClose={closeSheet}
      />
    </>
  );
}
