import type { InvitationStatus } from '@rondo/football-rules/weeklyGame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, Icon, Pressable, Row, Text, type IconName } from '../components';
import type { ColorName } from '../theme';
import { useSendReply } from './useAvailabilityAction';

const TONES = {
  unselected: { background: 'surface', border: 'borderStrong', content: 'text' },
  in: { background: 'primarySoft', border: 'primary', content: 'onPrimarySoft' },
  waiting: { background: 'warningSoft', border: 'warning', content: 'warning' },
  out: { background: 'dangerSoft', border: 'onDangerSoft', content: 'onDangerSoft' },
} satisfies Record<string, Record<string, ColorName>>;

type Tone = keyof typeof TONES;

const Option = styled(Pressable)<{ $tone: Tone }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 4px 8px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 1px;
  border-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].border]};
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

function ReplyOption(props: { label: string; icon: IconName; tone: Tone; onPress: () => void }): ReactElement {
  const { label, icon, tone, onPress } = props;
  return (
    <Option role="radio" label={label} aria-checked={tone !== 'unselected'} $tone={tone} onPress={onPress}>
      <Icon name={icon} size={18} color={TONES[tone].content} />
      <Text variant="label" color={TONES[tone].content} numberOfLines={2}>
        {label}
      </Text>
    </Option>
  );
}

interface ReplyButtonsProps {
  matchId: string;
  /** Null for a player who is not on the list. */
  status: InvitationStatus | null;
  isFull: boolean;
}

export function ReplyButtons({ matchId, status, isFull }: ReplyButtonsProps): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const sendReply = useSendReply();
  const replyIn = (): void => sendReply(matchId, 'in');
  if (status === null) {
    const label = t(isFull ? 'reply.joinWaitingList' : 'reply.takeSpot');
    return <Button compact icon="hand-wave" label={label} onPress={replyIn} />;
  }
  const inOptions = {
    in: { label: t('reply.in'), icon: 'check-circle', tone: 'in' },
    waiting: { label: t('reply.waiting'), icon: 'timer-sand', tone: 'waiting' },
    unselected: { label: t(isFull ? 'reply.joinWaitingList' : 'reply.in'), icon: 'check', tone: 'unselected' },
  } as const;
  return (
    <Row role="radiogroup" aria-label={t('reply.label')} gap="sm" align="stretch">
      <ReplyOption {...inOptions[status === 'in' || status === 'waiting' ? status : 'unselected']} onPress={replyIn} />
      <ReplyOption
        label={t('reply.out')}
        icon={status === 'out' ? 'close-circle' : 'close'}
        tone={status === 'out' ? 'out' : 'unselected'}
        onPress={() => sendReply(matchId, 'out')}
      />
    </Row>
  );
}
