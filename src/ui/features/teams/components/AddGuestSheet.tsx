import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../data/api/endpoints.generated';
import { Sheet } from '../../../shared/components';
import type { MemberFormValues } from '../model/memberForm';
import { MemberForm } from './MemberForm';

interface AddGuestSheetProps {
  team: Team;
  visible: boolean;
  onClose: () => void;
}

/** The input outlives closing the sheet, until the guest is added. */
export function AddGuestSheet({ team, visible, onClose }: AddGuestSheetProps): ReactElement {
  const { t } = useTranslation('teams');
  const [draft, setDraft] = useState<MemberFormValues>();
  const finishAdding = (): void => {
    onClose();
    setDraft(undefined);
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={t('roster.addGuest')}>
      <MemberForm team={team} draft={draft} onChangeDraft={setDraft} onSaved={finishAdding} />
    </Sheet>
  );
}
