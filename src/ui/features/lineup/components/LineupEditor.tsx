import type { Side } from '@rondo/football-rules/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Banner, Button, Column, Screen, SegmentedControl, StackHeader } from '../../../shared/components';
import { useLineupDraft } from '../hooks/useLineupDraft';
import { useSaveLineups } from '../hooks/useSaveLineups';
import { SideEditor } from './SideEditor';

export function LineupEditor({ match, initialSide }: { match: Match; initialSide: Side }): ReactElement {
  const { t } = useTranslation(['lineup', 'common']);
  const [side, setSide] = useState(initialSide);
  const draft = useLineupDraft(match);
  const { save, isSaving, errorMessage } = useSaveLineups(match, draft, setSide);
  const sides = match.permissions.editableLineupSides;
  const saveButton = (
    <Button
      compact
      variant="text"
      label={t('common:save')}
      loading={isSaving}
      disabled={!draft.hasChanges}
      onPress={() => void save()}
    />
  );
  const header = (
    <>
      <StackHeader title={t('title')} subtitle={sides.length > 1 ? undefined : match[side].name} actions={saveButton} />
      <Column gap="sm" paddingX="lg" style={{ paddingBottom: 4 }}>
        {sides.length > 1 && (
          <SegmentedControl
            label={t('side')}
            options={sides.map(value => ({ value, label: match[value].name }))}
            value={side}
            onChange={setSide}
          />
        )}
        {errorMessage && <Banner tone="error" message={errorMessage} />}
      </Column>
    </>
  );
  return (
    <Screen scroll header={header}>
      <SideEditor key={side} match={match} side={side} draft={draft} />
    </Screen>
  );
}
