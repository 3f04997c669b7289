import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { SideDetails } from '../../../../data/matches';
import { Pressable, Row, Sheet, TeamBadge, type SheetProps } from '../../../shared/components';
import { KIT_COLORS, type KitColorName } from '../../../shared/theme';

const KITS: readonly [KitColorName, KitColorName][] = [
  ['red', 'white'],
  ['blue', 'yellow'],
  ['amber', 'black'],
  ['purple', 'white'],
  ['teal', 'white'],
  ['green', 'white'],
  ['orange', 'navy'],
  ['pink', 'black'],
  ['yellow', 'green'],
  ['lime', 'black'],
  ['white', 'navy'],
  ['black', 'white'],
];

const KitOption = styled(Pressable)<{ $selected: boolean }>`
  align-items: center;
  width: 25%;
  padding: 8px 0;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 2px;
  border-color: ${({ theme, $selected }) => ($selected ? theme.colors.primary : theme.colors.transparent)};
`;

interface KitSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  side: SideDetails;
  onSelect: (colours: string[]) => void;
}

export function KitSheet({ side, onSelect, ...sheetProps }: KitSheetProps): ReactElement {
  const { t } = useTranslation(['matchForm', 'teams']);
  return (
    <Sheet {...sheetProps}>
      <Row role="radiogroup" aria-label={sheetProps.title} wrap>
        {KITS.map(([first, second]) => {
          const colours = [KIT_COLORS[first], KIT_COLORS[second]];
          const isSelected = colours.join() === side.colours?.join();
          return (
            <KitOption
              key={first}
              role="radio"
              label={t('kitOption', { first: t(`teams:colour.${first}`), second: t(`teams:colour.${second}`) })}
              aria-checked={isSelected}
              onPress={() => {
                onSelect(colours);
                sheetProps.onClose();
              }}
              $selected={isSelected}
            >
              <TeamBadge team={{ name: side.name, colours }} size={56} />
            </KitOption>
          );
        })}
      </Row>
    </Sheet>
  );
}
