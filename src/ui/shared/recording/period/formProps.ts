import type { Match } from '../../../../data/api/endpoints.generated';
import type { IssueCommand } from '../useIssueCommand';

export interface PeriodFormProps {
  match: Match;
  issue: IssueCommand;
  onSaved: () => void;
}
