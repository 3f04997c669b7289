import { REPORT_DETAILS_MAX_LENGTH, type ReportReason, type ReportTargetType } from '@rondo/football-rules/social';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateReportMutation } from '../../../data/api/endpoints.generated';
import { Button, Column, Icon, InlineError, Pressable, Row, Sheet, Text, TextField, useToast } from '../components';
import { getErrorMessage } from '../i18n';

interface ReportSheetProps {
  visible: boolean;
  targetType: ReportTargetType;
  targetId: string;
  onClose: () => void;
}

interface ReportDraft {
  reason: ReportReason | null;
  details: string;
}

interface ReportFormProps extends Omit<ReportSheetProps, 'visible'> {
  initialDraft: ReportDraft;
  onDraftChange: (draft: ReportDraft) => void;
}

const EMPTY_DRAFT: ReportDraft = { reason: null, details: '' };

const REASONS_BY_TARGET: Record<ReportTargetType, ReportReason[]> = {
  user: ['abuse', 'inappropriate', 'impersonation', 'spam', 'other'],
  message: ['abuse', 'inappropriate', 'spam', 'other'],
  team: ['inappropriate', 'impersonation', 'spam', 'other'],
  match: ['false_result', 'inappropriate', 'other'],
  tournament: ['inappropriate', 'impersonation', 'spam', 'other'],
};

function ReasonOption({
  label,
  isSelected,
  onPress,
}: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Pressable role="radio" label={label} aria-checked={isSelected} onPress={onPress}>
      <Row gap="md">
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>
      </Row>
    </Pressable>
  );
}

function ReportForm({ targetType, targetId, onClose, initialDraft, onDraftChange }: ReportFormProps): ReactElement {
  const { t } = useTranslation('safety');
  const showToast = useToast();
  const [createReport, { isLoading, error }] = useCreateReportMutation();
  const [{ reason, details }, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function changeDraft(draft: ReportDraft): void {
    setDraft(draft);
    onDraftChange(draft);
  }

  async function submitReport(): Promise<void> {
    setHasSubmitted(true);
    if (reason && !(await createReport({ body: { targetType, targetId, reason, details } })).error) {
      onDraftChange(EMPTY_DRAFT);
      onClose();
      showToast(t('report.done'), 'success');
    }
  }

  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('report.question')}
      </Text>
      <Column role="radiogroup" aria-label={t('report.reasonLabel')}>
        {REASONS_BY_TARGET[targetType].map(option => (
          <ReasonOption
            key={option}
            label={t(`report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => changeDraft({ reason: option, details })}
          />
        ))}
      </Column>
      {hasSubmitted && reason === null && <InlineError message={t('report.reasonRequired')} />}
      <TextField
        multiline
        label={t('report.details')}
        value={details}
        onChangeText={text => changeDraft({ reason, details: text })}
        maxLength={REPORT_DETAILS_MAX_LENGTH}
      />
      {error && <InlineError message={getErrorMessage(error)} />}
      <Button label={t('report.send')} loading={isLoading} onPress={() => void submitReport()} />
    </>
  );
}

/** Keeps an unsent report when it closes, because a swipe or a tap outside can close it by accident. */
export function ReportSheet({ visible, ...formProps }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  return (
    <Sheet visible={visible} title={t(`report.title.${formProps.targetType}`)} onClose={formProps.onClose}>
      <ReportForm {...formProps} initialDraft={draft} onDraftChange={setDraft} />
    </Sheet>
  );
}
