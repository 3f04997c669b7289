import { normalizeSearchText } from '@rondo/football-rules/input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListCountriesQuery } from '../../../data/api/endpoints.generated';
import {
  Icon,
  ListRow,
  ListSkeleton,
  QueryView,
  SearchField,
  SelectField,
  Sheet,
  SheetList,
  Text,
} from '../components';

interface CountryPickerProps {
  /** An ISO 3166-1 alpha-2 code. */
  value: string;
  onChange: (countryCode: string) => void;
}

function CountryList({ value, onChange }: CountryPickerProps): ReactElement {
  const { t } = useTranslation('auth');
  const query = useListCountriesQuery(undefined, { refetchOnMountOrArgChange: false });
  const [searchText, setSearchText] = useState('');
  const search = normalizeSearchText(searchText);
  return (
    <>
      <SearchField label={t('fields.countrySearch')} value={searchText} onChangeText={setSearchText} />
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {countries => {
          const matches = countries.filter(
            ({ code, name }) => normalizeSearchText(name).includes(search) || code.toLowerCase() === search,
          );
          return matches.length === 0 ? (
            <Text color="textSecondary">{t('fields.countryNoMatch')}</Text>
          ) : (
            <SheetList
              items={matches}
              getKey={({ code }) => code}
              renderItem={({ code, name }) => (
                <ListRow
                  title={name}
                  trailing={code === value && <Icon name="check" color="primary" />}
                  onPress={() => onChange(code)}
                />
              )}
            />
          );
        }}
      </QueryView>
    </>
  );
}

export function CountryPicker({ value, onChange }: CountryPickerProps): ReactElement {
  const { t } = useTranslation('auth');
  const { data: countries } = useListCountriesQuery(undefined, { refetchOnMountOrArgChange: false });
  const [isOpen, setIsOpen] = useState(false);
  const selectCountry = (countryCode: string): void => {
    setIsOpen(false);
    onChange(countryCode);
  };
  return (
    <>
      <SelectField
        label={t('fields.country')}
        icon="earth"
        value={countries ? countries.find(country => country.code === value)?.name : value}
        placeholder={t('fields.countryPlaceholder')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet fullHeight scroll={false} visible={isOpen} title={t('fields.country')} onClose={() => setIsOpen(false)}>
        <CountryList value={value} onChange={selectCountry} />
      </Sheet>
    </>
  );
}
