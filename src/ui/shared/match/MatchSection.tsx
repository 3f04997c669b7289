import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MatchSummary } from '../../../data/api/endpoints.generated';
import { CardList, Section } from '../components';
import { MatchRow } from './MatchRow';

interface MatchSectionProps {
  title: string;
  matches: readonly MatchSummary[];
  showDate?: boolean;
  onSeeAll?: () => void;
}

/** A titled card of match rows. Renders nothing when `matches` is empty. */
export function MatchSection({ title, matches, showDate, onSeeAll }: MatchSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (matches.length === 0) {
    return null;
  }
  return (
    <Section title={title} action={onSeeAll && { label: t('seeAll'), onPress: onSeeAll }}>
      <CardList>
        {matches.map(match => (
          <MatchRow key={match.id} match={match} showDate={showDate} />
        ))}
      </CardList>
    </Section>
  );
}
