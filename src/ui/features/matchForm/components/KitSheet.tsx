import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { SideDetails } from '../../../../data/matches';
import { Pressable, Row, Sheet, TeamBadge, type SheetProps } from '../../../shared/components';
import { GENERATED_KITS, KIT_COLORS, type ColorPair } from '../../../shared/theme';

const KITS: readonly ColorPair[] = [
  ...GENERATED_KITS,
  [KIT_COLORS.yellow, KIT_COLORS.green],
  [KIT_COLORS.lime, KIT_COLORS.black],
  [KIT_COLORS.white, KIT_COLORS.navy],
  [KIT_COLORS.black, KIT_COLORS.white],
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
  const { t } = useTranslation('matchForm');
  return (
    <Sheet {...sheetProps}>
      <Row role="radiogroup" aria-label={sheetProps.title} wrap>
        {KITS.map((colours, index) => {
          const isSelected = colours.join() === side.colours?.join();
          return (
            <KitOption
              key={index}
              role="radio"
              label={t('kitOption', { number: index + 1 })}
              aria-checked={isSelected}
              onPress={() => {
                onSelect([...colours]);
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
