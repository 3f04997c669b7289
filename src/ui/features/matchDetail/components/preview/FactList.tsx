import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewFact } from '../../../../../data/api/endpoints.generated';
import { CardList, Icon, Row, Section, TeamBadge, Text } from '../../../../shared/components';
import type { MatchSides } from '../../../../shared/match';
import { describeFact } from './previewText';

const ICON_SIZE = 22;
const ICONS = {
  headToHead: 'sword-cross',
  lastMeeting: 'history',
  firstMeeting: 'handshake-outline',
  averageRating: 'chart-line',
  littleHistory: 'information-outline',
} as const;

export function FactList({ sides, facts }: { sides: MatchSides; facts: PreviewFact[] }): ReactElement | null {
  const { t } = useTranslation('preview');
  if (facts.length === 0) {
    return null;
  }
  return (
    <Section title={t('keyFacts')}>
      <CardList>
        {facts.map((fact, index) => (
          <Row key={index} gap="md" padding="md">
            {'side' in fact ? (
              <TeamBadge team={sides[fact.side]} size={ICON_SIZE} />
            ) : (
              <Icon name={ICONS[fact.kind]} size={ICON_SIZE} color="textSecondary" />
            )}
            <Text variant="bodySmall" style={{ flex: 1 }}>
              {describeFact(fact, sides)}
            </Text>
          </Row>
        ))}
      </CardList>
    </Section>
  );
}
