import { SIDES } from '@rondo/football-rules/lineup';
import { isInProgress } from '@rondo/football-rules/match';
import type { FixtureRuling } from '@rondo/football-rules/tournament';
import { useTranslation } from 'react-i18next';
import { useSetFixtureRulingMutation, type Fixture } from '../../../../data/api/endpoints.generated';
import { useOpenFixture } from '../../../../data/tournaments/useOpenFixture';
import { useConfirm, useToast, type SheetAction } from '../../../shared/components';
import { formatPlayerName, getErrorMessage } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { findEntrant, getFixtureSide } from '../../../shared/tournament';
import type { TournamentViewProps } from '../model/overlays';
import { useRunAction } from './useRunAction';

type OptionalActions = (SheetAction | false)[];

function useRulingActions({ tournament }: TournamentViewProps): (fixture: Fixture) => OptionalActions {
  const { t } = useTranslation('tournaments');
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [setRuling] = useSetFixtureRulingMutation();

  const applyRuling = async (fixture: Fixture, ruling: FixtureRuling | null): Promise<void> => {
    const { id, match, homeEntrantId, awayEntrantId } = fixture;
    const discardsResult = ruling !== null && match !== null && match.status !== 'scheduled';
    const texts = {
      title: t('fixtures.replaceMatchTitle'),
      message: t('fixtures.replaceMatchMessage'),
      confirmLabel: t('fixtures.replaceMatchConfirm'),
    };
    if (!discardsResult || (await confirm({ ...texts, destructive: true }))) {
      const successMessage = t(ruling === 'void' ? 'fixtures.voided' : 'fixtures.walkoverSaved');
      const body = { ruling, sides: { homeEntrantId, awayEntrantId } };
      await runAction(setRuling({ id, body }), ruling === null ? undefined : successMessage);
    }
  };

  return fixture => {
    if (fixture.ruling !== null) {
      const label = t(fixture.ruling === 'void' ? 'fixtures.undoVoid' : 'fixtures.undoWalkover');
      return [{ label, icon: 'undo', onPress: () => void applyRuling(fixture, null) }];
    }
    if (fixture.homeEntrantId === null || fixture.awayEntrantId === null) {
      return [];
    }
    const walkoverActions = SIDES.map((side): SheetAction => ({
      label: t('fixtures.walkoverTo', { name: getFixtureSide(tournament, fixture, side).name }),
      icon: 'walk',
      onPress: () => void applyRuling(fixture, `${side}_walkover`),
    }));
    const voidAction: SheetAction = {
      label: t('fixtures.void'),
      description: t('fixtures.voidDescription'),
      icon: 'cancel',
      destructive: true,
      onPress: () => void applyRuling(fixture, 'void'),
    };
    return [...walkoverActions, voidAction];
  };
}

/** Returns a function that lists what the viewer can do with a fixture. */
export function useFixtureActions(props: TournamentViewProps): (fixture: Fixture) => OptionalActions {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const listRulingActions = useRulingActions(props);
  const openFixture = useOpenFixture();
  const { tournament } = props;
  const { isOrganiser } = tournament;

  const openMatch = async (fixture: Fixture): Promise<void> => {
    const home = findEntrant(tournament, fixture.homeEntrantId);
    const away = findEntrant(tournament, fixture.awayEntrantId);
    if (!home || !away) {
      return;
    }
    const { id: tournamentId, name: tournamentName, matchFormat, halfMinutes } = tournament;
    const result = await openFixture({
      ...fixture,
      tournamentId,
      tournamentName,
      matchFormat,
      halfMinutes,
      home,
      away,
      matchId: null,
    });
    if (result.ok) {
      navigation.push('MatchDetail', { matchId: result.matchId });
    } else {
      showToast(getErrorMessage(result.error), 'error');
    }
  };

  return fixture => {
    const { match, outcome, canOpen, recorder } = fixture;
    const canCorrect = isOrganiser && outcome === 'played';
    const isLive = match !== null && isInProgress(match.status);
    return [
      (canOpen || canCorrect) && {
        label: t(canCorrect ? 'fixtures.correctResult' : 'fixtures.enterResult'),
        icon: 'scoreboard-outline',
        onPress: () => props.openOverlay({ kind: 'result', fixture }),
      },
      canOpen &&
        match === null && {
          label: t('fixtures.openMatch'),
          description: t('fixtures.openMatchDescription'),
          icon: 'whistle-outline',
          onPress: () => void openMatch(fixture),
        },
      match !== null && {
        label: t('fixtures.viewMatch'),
        icon: 'soccer-field',
        onPress: () => navigation.push('MatchDetail', { matchId: match.id }),
      },
      isOrganiser &&
        outcome === null &&
        !isLive && {
          label: t('fixtures.assignRecorder'),
          description: recorder
            ? t('fixtures.recorderIs', { name: formatPlayerName(recorder.displayName) })
            : undefined,
          icon: 'account-edit-outline',
          onPress: () => props.openOverlay({ kind: 'recorder', fixture }),
        },
      ...(isOrganiser ? listRulingActions(fixture) : []),
    ];
  };
}
