import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, ListRow } from '../components';
import type { Candidate } from './candidates';

interface CandidateRowProps {
  candidate: Candidate;
  /** Why the candidate cannot be picked, or null. */
  unavailableReason: string | null;
  onPick: (candidate: Candidate) => void;
}

export function CandidateRow({ candidate, unavailableReason, onPick }: CandidateRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={candidate.name}
      subtitle={unavailableReason ?? (candidate.position && t(`position.${candidate.position}`))}
      leading={<Avatar name={candidate.name} photoUrl={candidate.photoUrl} size={38} />}
      trailing={<Icon name={unavailableReason ? 'check-circle' : 'plus-circle-outline'} size={24} color="primary" />}
      disabled={unavailableReason !== null}
      onPress={() => onPick(candidate)}
    />
  );
}
