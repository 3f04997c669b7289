import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnTeam } from '../../../../data/api/endpoints.generated';
import { useImageUrl } from '../../../../data/media/useImageUrl';
import { Card, Column, Icon, Pressable, Row, Skeleton, Tag, TeamBadge, Text } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { RADIUS, SPACING } from '../../../shared/theme';
import { TeamBackdrop } from './TeamBackdrop';

const BADGE_SIZE = 64;

export function OwnTeamCard({ team }: { team: OwnTeam }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const badgeUrl = useImageUrl({ kind: 'teamBadge', teamId: team.id }, team.badgeUrl);
  const subtitle = `${team.city} · ${t('playerCount', { count: team.memberCount })}`;
  return (
    <Pressable
      role="button"
      label={`${team.name}, ${subtitle}`}
      onPress={() => navigation.push('TeamDetail', { teamId: team.id })}
      style={{ marginBottom: SPACING.md }}
    >
      <Card>
        <TeamBackdrop team={team} endColor="surface" />
        <Row gap="md">
          <TeamBadge team={{ ...team, badgeUrl }} size={BADGE_SIZE} />
          <Column flex align="flex-start" gap="xs">
            <Text variant="section" numberOfLines={2}>
              {team.name}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {subtitle}
            </Text>
            {team.viewerRole === 'captain' && <Tag label={t('captain')} tone="success" />}
          </Column>
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      </Card>
    </Pressable>
  );
}

export function OwnTeamCardSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} radius={RADIUS.control} />
        <Column flex gap="sm">
          <Skeleton width="55%" height={16} />
          <Skeleton width="70%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}
