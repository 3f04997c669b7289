import { CARD_COLOURS, listEligiblePlayers, type CardDetails } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventFormProps } from './formProps';
import { KindOptions } from './KindOptions';
import { PlayerGrid } from './PlayerGrid';

export function CardForm({ match, details, eventId, onChange }: EventFormProps<CardDetails>): ReactElement {
  const { t } = useTranslation('recording');
  const players = listEligiblePlayers(match, details.side, 'carded', eventId);
  return (
    <>
      <KindOptions
        label={t('sheet.cardColour')}
        options={CARD_COLOURS.map(value => ({ value, label: t(`sheet.card.${value}`) }))}
        value={details.cardColour}
        onChange={cardColour => onChange({ ...details, cardColour })}
      />
      {players.length > 0 && (
        <PlayerGrid
          title={t('sheet.carded')}
          match={match}
          players={players}
          allowsUnknown
          selectedId={eventId ? details.playerId : (details.playerId ?? undefined)}
          onSelect={playerId => onChange({ ...details, playerId }, 'saveAndClose')}
        />
      )}
    </>
  );
}
