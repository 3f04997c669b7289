import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from './Layout';
import { Text } from './Text';

type Outcome = 'win' | 'draw' | 'loss';

const Square = styled.View<{ $outcome: Outcome }>`
  align-items: center;
  justify-content: center;
  width: 21px;
  height: 21px;
  border-radius: ${({ theme }) => theme.radius.small}px;
  background-color: ${({ theme, $outcome }) => theme.form[$outcome]};
`;

/** Shows `outcomes` from left to right. */
export function FormStrip({ outcomes }: { outcomes: readonly Outcome[] }): ReactElement | null {
  const { t } = useTranslation();
  if (outcomes.length === 0) {
    return null;
  }
  const label = t('formLabel', { outcomes: outcomes.map(outcome => t(`outcome.${outcome}`)).join(', ') });
  return (
    <Row role="img" aria-label={label} accessible style={{ gap: 3 }}>
      {outcomes.map((outcome, index) => (
        <Square key={index} $outcome={outcome}>
          <Text variant="captionStrong" color="white" allowFontScaling={false}>
            {t(`outcomeLetter.${outcome}`)}
          </Text>
        </Square>
      ))}
    </Row>
  );
}
