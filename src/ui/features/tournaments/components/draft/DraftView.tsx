import { validateStructure } from '@rondo/football-rules/tournament';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGenerateFixturesMutation, type Tournament } from '../../../../../data/api/endpoints.generated';
import {
  Banner,
  Button,
  FreshnessBanner,
  Screen,
  Section,
  Text,
  useConfirm,
  type QueryResult,
} from '../../../../shared/components';
import { formatPlayerName, getErrorMessage } from '../../../../shared/i18n';
import { useRunAction } from '../../hooks/useRunAction';
import type { TournamentViewProps } from '../../model/overlays';
import { formatPlan } from '../../model/tournamentText';
import { TournamentHeader } from '../TournamentHeader';
import { AddEntrantButtons } from './AddEntrantButtons';
import { DraftEntrants } from './DraftEntrants';

function GenerateFooter({ tournament }: { tournament: Tournament }): ReactElement {
  const { t } = useTranslation('tournaments');
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [generateFixtures, { isLoading }] = useGenerateFixturesMutation();
  const { id, teamCount } = tournament;
  const entrantCount = tournament.entrants.length;
  const errorCode = validateStructure(tournament, entrantCount);

  const startTournament = async (): Promise<void> => {
    const isConfirmed =
      entrantCount >= teamCount ||
      (await confirm({
        title: t('entrants.generateFewerTitle', { entrantCount, teamCount }),
        message: t('entrants.generateFewerMessage'),
        confirmLabel: t('entrants.generateFewerConfirm'),
      }));
    if (isConfirmed) {
      await runAction(generateFixtures({ id }));
    }
  };

  return (
    <>
      <Text variant="captionStrong" color="textSecondary" align="center">
        {errorCode ? getErrorMessage({ code: errorCode }) : formatPlan(tournament, entrantCount)}
      </Text>
      <Button
        label={t('entrants.generate')}
        disabled={errorCode !== null}
        loading={isLoading}
        onPress={() => void startTournament()}
      />
    </>
  );
}

/** A tournament without fixtures: its teams in seeding order, and the organiser's means to complete them. */
export function DraftView({
  query,
  ...viewProps
}: TournamentViewProps & { query: QueryResult<Tournament> }): ReactElement {
  const { t } = useTranslation('tournaments');
  const { tournament } = viewProps;
  const { isOrganiser, entrants, teamCount } = tournament;
  return (
    <Screen
      scroll
      header={<TournamentHeader {...viewProps} />}
      footer={isOrganiser && <GenerateFooter tournament={tournament} />}
      onRefresh={query.refetch}
    >
      <FreshnessBanner query={query} />
      {!isOrganiser && <Banner message={t('entrants.waiting', { name: formatPlayerName(tournament.organiserName) })} />}
      <Section
        title={t('entrants.title')}
        trailing={
          <Text variant="label" color={entrants.length >= teamCount ? 'primary' : 'textSecondary'}>
            {t('entrants.count', { entrantCount: entrants.length, teamCount })}
          </Text>
        }
      >
        {isOrganiser && <AddEntrantButtons tournament={tournament} />}
        <DraftEntrants {...viewProps} />
      </Section>
    </Screen>
  );
}
