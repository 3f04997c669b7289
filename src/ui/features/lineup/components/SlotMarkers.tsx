import type { PlayerPosition } from '@rondo/football-rules/input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon, Pressable } from '../../../shared/components';
import { PITCH_TOKEN_SIZE, TokenCaption, TokenCircle } from '../../../shared/match';

const HALO_MARGIN = 10;

/** Marks the slot that a dragged player would land in. */
export const SlotHalo = styled.View`
  position: absolute;
  top: ${-HALO_MARGIN}px;
  align-self: center;
  width: ${PITCH_TOKEN_SIZE + 2 * HALO_MARGIN}px;
  height: ${PITCH_TOKEN_SIZE + 2 * HALO_MARGIN}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.pitch.line};
`;

const DashedCircle = styled(TokenCircle)`
  border-style: dashed;
  background-color: ${({ theme }) => theme.pitch.emptySlot};
`;

export function EmptySlot({ position, onPress }: { position: PlayerPosition; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['lineup', 'common']);
  return (
    <Pressable
      role="button"
      label={t('addToSlot', { position: t(`common:position.${position}`).toLowerCase() })}
      onPress={onPress}
      style={{ alignItems: 'center', gap: 2 }}
    >
      <DashedCircle>
        <Icon name="plus" size={18} color="white" />
      </DashedCircle>
      <TokenCaption text={position} />
    </Pressable>
  );
}
