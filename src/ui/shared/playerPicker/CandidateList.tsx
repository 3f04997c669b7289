import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, Icon, ListRow, Text } from '../components';
import { SPACING } from '../theme';
import type { Candidate } from './candidates';

export function PickerGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      {title ? (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      ) : null}
      <Column style={{ marginHorizontal: -SPACING.md }}>{children}</Column>
    </Column>
  );
}

interface CandidateListProps {
  title: string;
  candidates: readonly Candidate[];
  /** Returns why a candidate cannot be picked, or null. */
  getUnavailableReason: (candidate: Candidate) => string | null;
  onPick: (candidate: Candidate) => void;
}

export function CandidateList({
  title,
  candidates,
  getUnavailableReason,
  onPick,
}: CandidateListProps): ReactElement | null {
  const { t } = useTranslation();
  if (candidates.length === 0) {
    return null;
  }
  return (
    <PickerGroup title={title}>
      {candidates.map((candidate, index) => {
        const reason = getUnavailableReason(candidate);
        return (
          <ListRow
            key={candidate.userId ?? index}
            title={candidate.name}
            subtitle={reason ?? (candidate.position && t(`position.${candidate.position}`))}
            leading={<Avatar name={candidate.name} photoUrl={candidate.photoUrl} size={38} />}
            trailing={<Icon name={reason ? 'check-circle' : 'plus-circle-outline'} size={24} color="primary" />}
            disabled={reason !== null}
            onPress={() => onPick(candidate)}
          />
        );
      })}
    </PickerGroup>
  );
}
