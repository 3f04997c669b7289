import { PLAYER_POSITIONS } from '@rondo/football-rules/input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Field, Pressable, Row, Text, useIsNarrow, type SelectionProps } from '../components';

type Position = (typeof PLAYER_POSITIONS)[number];

const Tile = styled(Pressable)<{ $selected: boolean }>`
  flex: 1;
  align-items: center;
  min-height: 60px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-color: ${({ theme, $selected }) => ($selected ? theme.colors.primary : theme.colors.borderStrong)};
  background-color: ${({ theme, $selected }) => ($selected ? theme.colors.primarySoft : theme.colors.surface)};
`;

interface PositionPickerProps extends Omit<SelectionProps<Position>, 'options'> {
  error?: string;
}

export function PositionPicker({ label, value, onChange, error }: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label} gap={isNarrow ? 'xs' : 'sm'}>
        {PLAYER_POSITIONS.map(position => {
          const isSelected = position === value;
          return (
            <Tile
              key={position}
              role="radio"
              label={t(`position.${position}`)}
              aria-checked={isSelected}
              $selected={isSelected}
              onPress={() => onChange(position)}
            >
              <Text variant="number" color={isSelected ? 'onPrimarySoft' : 'text'}>
                {position}
              </Text>
              <Text
                variant="caption"
                color={isSelected ? 'onPrimarySoft' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={isNarrow && { fontSize: 11 }}
              >
                {t(`position.${position}`)}
              </Text>
            </Tile>
          );
        })}
      </Row>
    </Field>
  );
}
