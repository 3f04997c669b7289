import type { TournamentFormat } from '@rondo/football-rules/tournament';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../../shared/components';

const FORMAT_ICONS: Record<TournamentFormat, IconName> = {
  league: 'format-list-numbered',
  knockout: 'tournament',
  mixed: 'trophy-outline',
};

const Tile = styled.View`
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.primarySoft};
`;

export function FormatEmblem({ format }: { format: TournamentFormat }): ReactElement {
  return (
    <Tile>
      <Icon name={FORMAT_ICONS[format]} size={24} color="onPrimarySoft" />
    </Tile>
  );
}
