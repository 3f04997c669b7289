import { normalizeSearchText } from '@rondo/football-rules/input';
import { readCityRecords, type CityRecord } from './geoNamesFile';

export interface SearchableCity {
  city: CityRecord;
  searchName: string;
  alternateSearchNames: string[];
}

let cityRecords: Promise<CityRecord[]> | undefined;
const searchableCitiesByCountry = new Map<string, SearchableCity[]>();

/** Returns all cities, most populous first. The file is read once, on first use. */
export function listCities(): Promise<CityRecord[]> {
  cityRecords ??= readCityRecords();
  return cityRecords;
}

function toSearchableCity(city: CityRecord): SearchableCity {
  return {
    city,
    searchName: normalizeSearchText(city.name),
    alternateSearchNames: city.alternateNames.split(',').map(normalizeSearchText).filter(Boolean),
  };
}

/** Returns a country's cities, most populous first. Names are normalized once per country, on first use. */
export async function listSearchableCities(country: string): Promise<SearchableCity[]> {
  const cities = await listCities();
  const searchableCities =
    searchableCitiesByCountry.get(country) ?? cities.filter(city => city.country === country).map(toSearchableCity);
  searchableCitiesByCountry.set(country, searchableCities);
  return searchableCities;
}
