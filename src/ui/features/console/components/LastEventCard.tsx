import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Icon, Pressable, Row, Text } from '../../../shared/components';
import { EventIcon } from '../../../shared/match';
import { summarizeEvent, type Recorder } from '../../../shared/recording';

/** Shows what Undo would remove, and opens the timeline. */
export function LastEventCard({ recorder, onPress }: { recorder: Recorder; onPress: () => void }): ReactElement | null {
  const { t } = useTranslation(['liveConsole', 'recording']);
  const { match, lastEvent, undo } = recorder;
  if (!lastEvent) {
    return null;
  }
  const { kind, title, subtitle } = summarizeEvent(match, lastEvent);
  return (
    <Card paddingX="md" paddingY="sm">
      <Row gap="sm">
        <Pressable
          role="button"
          label={t('lastEvent', { event: `${title}, ${subtitle}` })}
          onPress={onPress}
          style={{ flex: 1 }}
        >
          <Row gap="sm">
            {kind ? <EventIcon kind={kind} /> : <Icon name="whistle" color="textSecondary" />}
            <Column flex>
              <Text variant="label" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </Text>
            </Column>
            <Icon name="format-list-bulleted" size={20} color="textSecondary" />
          </Row>
        </Pressable>
        <Button compact variant="secondary" icon="undo" label={t('recording:undo')} onPress={() => void undo()} />
      </Row>
    </Card>
  );
}
