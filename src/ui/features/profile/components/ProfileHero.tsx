import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PlayerProfile } from '../../../../data/api/endpoints.generated';
import { PROFILE_PHOTO_TARGET } from '../../../../data/media/imageQueueSlice';
import { useImageUrl } from '../../../../data/media/useImageUrl';
import { BadgeArtwork, formatBadgeName } from '../../../shared/badges';
import {
  Avatar,
  Column,
  FormStrip,
  Icon,
  Pressable,
  RatingTrend,
  Row,
  Tag,
  Text,
  useIsNarrow,
} from '../../../shared/components';
import { ImageUploadStatus } from '../../../shared/media';
import { useAppNavigation } from '../../../shared/navigation';
import { RankTiles } from '../../../shared/rating';
import { applyAlpha, SPACING, type TextVariant } from '../../../shared/theme';

export const HERO_AVATAR_SIZE = 72;
const NARROW_AVATAR_SIZE = 52;
const MAX_LARGE_NAME_LENGTH = 18;

const AvatarRing = styled.View`
  padding: 3px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => applyAlpha(theme.colors.white, theme.isDark ? 0.16 : 0.8)};
`;

// The trend's colours lack contrast on the hero gradient.
const TrendPill = styled.View`
  padding: 2px 8px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const InlineButton = styled(Pressable)`
  flex-direction: row;
  max-width: 100%;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
`;

function TeamLink({ team }: { team: NonNullable<PlayerProfile['team']> }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <InlineButton
      role="button"
      label={team.name}
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
    >
      <Icon name="shield-half-full" size={18} color="onPrimarySoft" />
      <Text variant="label" numberOfLines={1}>
        {team.name}
      </Text>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </InlineButton>
  );
}

function NoTeamLabel(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Row gap="xs" paddingY="md">
      <Icon name="shield-outline" size={18} color="onPrimarySoft" />
      <Text variant="label">{t('noTeam')}</Text>
    </Row>
  );
}

function selectNameVariant(name: string, isNarrow: boolean): TextVariant {
  if (name.length <= MAX_LARGE_NAME_LENGTH) {
    return isNarrow ? 'section' : 'heading';
  }
  return isNarrow ? 'label' : 'section';
}

interface ProfileHeroProps {
  player: PlayerProfile;
  isOwn: boolean;
  onBadgesPress: () => void;
}

export function ProfileHero({ player, isOwn, onBadgesPress }: ProfileHeroProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const photoUrl = useImageUrl(isOwn ? PROFILE_PHOTO_TARGET : null, player.photoUrl);
  const isNarrow = useIsNarrow();
  const activeKinds = player.badges.filter(badge => badge.active).map(badge => badge.kind);
  const badgesLabel = t('badges.activeLabel', { names: activeKinds.map(formatBadgeName).join(', ') });
  return (
    <Column gap="sm">
      <Row gap="md">
        <AvatarRing>
          <Avatar
            name={player.displayName}
            photoUrl={photoUrl}
            size={isNarrow ? NARROW_AVATAR_SIZE : HERO_AVATAR_SIZE}
          />
        </AvatarRing>
        <Column flex align="flex-start" gap="xs">
          <Text role="heading" variant={selectNameVariant(player.displayName, isNarrow)} style={{ maxWidth: '100%' }}>
            {player.displayName}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {t(`common:position.${player.position}`)} · {player.city}
          </Text>
          <FormStrip outcomes={player.form} />
        </Column>
        <Column align="flex-end">
          <Column role="img" aria-label={t('ratingLabel', { rating: player.rating })} accessible>
            <Text variant="numberLarge" maxFontSizeMultiplier={1.1}>
              {player.rating}
            </Text>
          </Column>
          {player.trend !== 0 && (
            <TrendPill>
              <RatingTrend change={player.trend} />
            </TrendPill>
          )}
        </Column>
      </Row>
      <Row gap="sm" align="flex-start">
        <Row flex wrap style={{ columnGap: SPACING.sm }}>
          {player.team ? <TeamLink team={player.team} /> : <NoTeamLabel />}
          {player.lookingForGame && <Tag tone="success" icon="run-fast" label={t('lookingForGame')} />}
        </Row>
        {activeKinds.length > 0 && (
          <InlineButton
            role="button"
            label={badgesLabel}
            onPress={onBadgesPress}
            style={{ justifyContent: 'flex-end' }}
          >
            {activeKinds.map(kind => (
              <BadgeArtwork key={kind} kind={kind} size={isNarrow ? 22 : 28} />
            ))}
          </InlineButton>
        )}
      </Row>
      <RankTiles ranks={player.ranks} />
      {isOwn && <ImageUploadStatus target={PROFILE_PHOTO_TARGET} />}
    </Column>
  );
}
