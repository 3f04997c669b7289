import { PLAYER_POSITIONS, type PlayerPosition } from '@rondo/football-rules/input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { Chip, Row, Sheet } from '../../../shared/components';
import { CitySearch, CountryPicker, type CityChoice } from '../../../shared/profile';
import { SPACING } from '../../../shared/theme';

export interface PlayerFilters {
  location?: CityChoice;
  position?: PlayerPosition;
  isLookingForGame?: boolean;
}

interface SearchFiltersProps {
  filters: PlayerFilters;
  onChange: (filters: PlayerFilters) => void;
}

export function SearchFilters({ filters, onChange }: SearchFiltersProps): ReactElement {
  const { t } = useTranslation('circle');
  const { country } = useCurrentUser();
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const { location, position, isLookingForGame = false } = filters;
  const changeFilters = (changes: PlayerFilters): void => onChange({ ...filters, ...changes });

  function selectCity(choice: CityChoice): void {
    setIsCitySheetOpen(false);
    changeFilters({ location: choice });
  }

  return (
    <Row wrap role="group" aria-label={t('search.filters')} style={{ columnGap: SPACING.sm }}>
      <Chip
        icon={location ? 'close' : 'map-marker-outline'}
        label={location?.city ?? t('search.anyCity')}
        selected={location !== undefined}
        onPress={() => (location ? changeFilters({ location: undefined }) : setIsCitySheetOpen(true))}
      />
      <Chip
        label={t('lookingForGame')}
        selected={isLookingForGame}
        onPress={() => changeFilters({ isLookingForGame: !isLookingForGame })}
      />
      <Row wrap style={{ columnGap: SPACING.sm, maxWidth: '100%' }}>
        {PLAYER_POSITIONS.map(option => (
          <Chip
            key={option}
            label={option}
            selected={option === position}
            onPress={() => changeFilters({ position: option === position ? undefined : option })}
          />
        ))}
      </Row>
      <Sheet
        fullHeight
        visible={isCitySheetOpen}
        title={t('search.cityTitle')}
        onClose={() => setIsCitySheetOpen(false)}
      >
        <CityFilter initialCountry={country} onChange={selectCity} />
      </Sheet>
    </Row>
  );
}

function CityFilter({
  initialCountry,
  onChange,
}: {
  initialCountry: string;
  onChange: (choice: CityChoice) => void;
}): ReactElement {
  const [country, setCountry] = useState(initialCountry);
  return (
    <>
      <CountryPicker value={country} onChange={setCountry} />
      <CitySearch value={{ country, city: '', cityId: null }} onChange={onChange} />
    </>
  );
}
