import { skipToken } from '@reduxjs/toolkit/query';
import { CITY_NAME_LENGTH, normalizeSearchText, normalizeSingleLineText } from '@rondo/football-rules/input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchCitiesQuery, type City } from '../../../data/api/endpoints.generated';
import { Banner, CardList, ListRow, SearchField, SelectField, Sheet, useDebouncedValue } from '../components';
import type { CityChoice } from './profileForm';
import { useCityLookup } from './useCityLookup';

interface CityPickerProps {
  /** Suggestions come from `value.country`. An empty `city` shows the placeholder. */
  value: CityChoice;
  /** A city that is found by location can be in another country. */
  onChange: (choice: CityChoice) => void;
  label?: string;
  error?: string;
}

/** Adds the region only where it tells two suggestions apart. */
function formatSuggestion(city: City, suggestions: City[]): string {
  const isAmbiguous = suggestions.some(other => other !== city && other.name === city.name);
  return isAmbiguous && city.region ? `${city.name}, ${city.region}` : city.name;
}

export function CitySearch({ value: { country }, onChange }: CityPickerProps): ReactElement {
  const { t } = useTranslation('auth');
  const [text, setText] = useState('');
  const typedCity = normalizeSingleLineText(text);
  const query = useDebouncedValue(typedCity);
  const { data } = useSearchCitiesQuery(query === '' ? skipToken : { country, query });
  const suggestions = typedCity === '' ? [] : (data ?? []);
  const hasExactSuggestion = suggestions.some(
    ({ name }) => normalizeSearchText(name) === normalizeSearchText(typedCity),
  );

  const selectCity = (city: City): void => onChange({ country: city.country, city: city.name, cityId: city.id });
  const { status, findCity } = useCityLookup(selectCity);

  return (
    <>
      <SearchField
        label={t('fields.citySearch')}
        value={text}
        onChangeText={setText}
        maxLength={CITY_NAME_LENGTH.max}
        autoCapitalize="words"
      />
      {status === 'denied' && <Banner tone="warning" icon="crosshairs-off" message={t('fields.locationDenied')} />}
      {status === 'failed' && <Banner tone="warning" message={t('fields.locationFailed')} />}
      {typedCity === '' && status !== 'denied' && (
        <CardList>
          <ListRow
            icon="crosshairs-gps"
            title={t(status === 'pending' ? 'fields.locating' : 'fields.useLocation')}
            subtitle={t('fields.useLocationHint')}
            disabled={status === 'pending'}
            onPress={() => void findCity()}
          />
        </CardList>
      )}
      {typedCity !== '' && (
        <CardList>
          {suggestions.map(city => (
            <ListRow
              key={city.id}
              icon="map-marker-outline"
              title={formatSuggestion(city, suggestions)}
              onPress={() => selectCity(city)}
            />
          ))}
          {!hasExactSuggestion && (
            <ListRow
              icon="pencil-outline"
              title={t('fields.cityAsTyped', { city: typedCity })}
              onPress={() => onChange({ country, city: typedCity, cityId: null })}
            />
          )}
        </CardList>
      )}
    </>
  );
}

export function CityPicker({ value, onChange, label, error }: CityPickerProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('fields.city');
  const selectCity = (choice: CityChoice): void => {
    setIsOpen(false);
    onChange(choice);
  };
  return (
    <>
      <SelectField
        label={title}
        icon="map-marker-outline"
        value={value.city || undefined}
        placeholder={t('fields.cityPlaceholder')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet fullHeight visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <CitySearch value={value} onChange={selectCity} />
      </Sheet>
    </>
  );
}
