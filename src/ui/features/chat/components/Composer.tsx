import { countCharacters } from '@rondo/football-rules/input';
import { isValidMessageText, MESSAGE_TEXT_LENGTH, normalizeMultilineText } from '@rondo/football-rules/social';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { draftChanged, messageQueued, selectDraft } from '../../../../data/chat/unsentMessagesSlice';
import { useAppStore, useServerClock } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { FieldBox, IconButton, InlineError, Row, TextInput } from '../../../shared/components';
import { SPACING } from '../../../shared/theme';

const BOX_STYLE = { flex: 1, minHeight: 46, borderRadius: 23, paddingHorizontal: SPACING.lg };
const INPUT_STYLE = { maxHeight: 132, paddingTop: 11, paddingBottom: 11, lineHeight: 22 };

export function Composer({ recipientId }: { recipientId: string }): ReactElement {
  const { t } = useTranslation('chat');
  const store = useAppStore();
  const clock = useServerClock();
  const { randomSource } = useDeviceServices();
  const [draft, setDraft] = useState(() => selectDraft(store.getState(), recipientId));
  const [isFocused, setIsFocused] = useState(false);
  const text = normalizeMultilineText(draft);
  const excessCount = countCharacters(text) - MESSAGE_TEXT_LENGTH.max;

  function changeDraft(newDraft: string): void {
    setDraft(newDraft);
    store.dispatch(draftChanged({ recipientId, text: newDraft }));
  }

  function queueMessage(): void {
    setDraft('');
    store.dispatch(messageQueued({ id: randomSource.createUuid(), recipientId, text, createdAt: clock.now() }));
  }

  return (
    <>
      {excessCount > 0 && <InlineError message={t('composer.tooLong', { count: excessCount })} />}
      <Row gap="sm" align="flex-end">
        <FieldBox $hasError={excessCount > 0} $isFocused={isFocused} style={BOX_STYLE}>
          <TextInput
            multiline
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={draft}
            onChangeText={changeDraft}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            numberOfLines={draft === '' ? 1 : undefined}
            style={INPUT_STYLE}
          />
        </FieldBox>
        <IconButton
          variant="filled"
          icon="send"
          label={t('composer.send')}
          disabled={!isValidMessageText(text)}
          onPress={queueMessage}
        />
      </Row>
    </>
  );
}
