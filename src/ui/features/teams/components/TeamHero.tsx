import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGetTeamStatisticsQuery, type Team } from '../../../../data/api/endpoints.generated';
import { useImageUrl } from '../../../../data/media/useImageUrl';
import { Column, FormStrip, Row, Skeleton, StackHeader, TeamBadge, Text } from '../../../shared/components';
import { ShareButton } from '../../../shared/sharing';
import { RADIUS, SPACING } from '../../../shared/theme';
import { TeamBackdrop } from './TeamBackdrop';
import { TeamMenu } from './TeamMenu';

const BADGE_SIZE = 80;

/** `children` is the tab bar, which shares the header's backdrop. */
export function TeamHero({ team, children }: { team: Team; children: ReactNode }): ReactElement {
  const { t } = useTranslation('teams');
  const badgeUrl = useImageUrl({ kind: 'teamBadge', teamId: team.id }, team.badgeUrl);
  const { currentData: statistics } = useGetTeamStatisticsQuery({ id: team.id });
  return (
    <View>
      <TeamBackdrop team={team} endColor="background" />
      <StackHeader
        actions={
          <>
            <ShareButton kind="teams" id={team.id} name={team.name} />
            <TeamMenu team={team} />
          </>
        }
      />
      <Row gap="md" paddingX="lg" style={{ paddingBottom: SPACING.sm }}>
        <TeamBadge team={{ ...team, badgeUrl }} size={BADGE_SIZE} />
        <Column flex gap="xs" align="flex-start">
          <Text role="heading" variant="heading" numberOfLines={3}>
            {team.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {`${team.city} · ${t('playerCount', { count: team.members.length })}`}
          </Text>
          <FormStrip outcomes={statistics?.form ?? []} />
        </Column>
      </Row>
      {children}
    </View>
  );
}

export function TeamHeroSkeleton(): ReactElement {
  return (
    <Row gap="md">
      <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} radius={RADIUS.sheet} />
      <Column flex gap="sm">
        <Skeleton width="65%" height={20} />
        <Skeleton width="45%" height={12} />
        <Skeleton width={117} height={21} />
      </Column>
    </Row>
  );
}
