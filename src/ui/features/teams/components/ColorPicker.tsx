import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Field, Icon, Pressable, Row } from '../../../shared/components';
import { getReadableTextColor, KIT_COLORS, MIN_TOUCH_SIZE, SPACING, type KitColorName } from '../../../shared/theme';

interface ColorPickerProps {
  label: string;
  value: string;
  onChange: (colour: string) => void;
}

const Swatch = styled.View<{ $colour: string; $selected: boolean }>`
  align-items: center;
  justify-content: center;
  width: 34px;
  height: 34px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  border-width: ${({ $selected }) => ($selected ? 2 : 1)}px;
  border-color: ${({ theme, $selected }) => ($selected ? theme.colors.text : theme.colors.borderStrong)};
  background-color: ${({ $colour }) => $colour};
`;

const COLOUR_ENTRIES = Object.entries(KIT_COLORS) as [KitColorName, string][];
// Eight touch targets and the screen's padding.
const MIN_WIDTH_WITH_EIGHT_COLUMNS = 8 * MIN_TOUCH_SIZE + 2 * SPACING.lg;

export function ColorPicker({ label, value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation('teams');
  const swatchWidth = useWindowDimensions().width >= MIN_WIDTH_WITH_EIGHT_COLUMNS ? '12.5%' : '16.6%';
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} wrap>
        {COLOUR_ENTRIES.map(([name, colour]) => (
          <Pressable
            key={name}
            role="radio"
            label={t(`colour.${name}`)}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={{ width: swatchWidth, alignItems: 'center' }}
          >
            <Swatch $colour={colour} $selected={colour === value}>
              {colour === value && <Icon name="check" size={20} tint={getReadableTextColor(colour)} />}
            </Swatch>
          </Pressable>
        ))}
      </Row>
    </Field>
  );
}
