import {
  INITIAL_RATING,
  MIN_REGISTERED_PLAYER_COUNT,
  RATING_BONUSES,
  RATING_CHANGE_CAP,
  RATING_K_FACTOR,
} from '@rondo/football-rules/rating';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { CardList, Column, ListRow, Sheet, Text, type SheetProps } from '../../../shared/components';
import { RATING_PART_ICONS } from '../../../shared/rating';

const FormulaBox = styled(Column)`
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;

function Paragraph({ title, text, children }: { title: string; text: string; children?: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
      <Text variant="bodySmall" color="textSecondary">
        {text}
      </Text>
    </Column>
  );
}

export function FormulaSheet(sheetProps: Pick<SheetProps, 'visible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('rankings');
  const rows = [
    { part: 'result', points: `±${RATING_K_FACTOR / 2}`, detail: t('formula.resultDetail') },
    { part: 'goal', points: `+${RATING_BONUSES.goal}`, detail: undefined },
    { part: 'assist', points: `+${RATING_BONUSES.assist}`, detail: undefined },
    { part: 'cleanSheet', points: `+${RATING_BONUSES.cleanSheet}`, detail: t('formula.cleanSheetDetail') },
    { part: 'cap', points: `±${RATING_CHANGE_CAP}`, detail: undefined },
  ] as const;
  return (
    <Sheet {...sheetProps} title={t('formula.title')}>
      <Text color="textSecondary">{t('formula.introduction', { rating: INITIAL_RATING })}</Text>
      <CardList>
        {rows.map(({ part, points, detail }) => (
          <ListRow
            key={part}
            icon={RATING_PART_ICONS[part]}
            title={t(`formula.${part}`)}
            subtitle={detail}
            trailing={
              <Text variant="number" color="primary">
                {points}
              </Text>
            }
          />
        ))}
      </CardList>
      <Paragraph title={t('formula.mathsTitle')} text={t('formula.maths')}>
        <FormulaBox padding="md" gap="xs">
          <Text variant="bodySmall">{t('formula.points', { factor: RATING_K_FACTOR })}</Text>
          <Text variant="bodySmall">{t('formula.expected')}</Text>
        </FormulaBox>
      </Paragraph>
      <Paragraph title={t('formula.rulesTitle')} text={t('formula.rules', { minimum: MIN_REGISTERED_PLAYER_COUNT })} />
    </Sheet>
  );
}
