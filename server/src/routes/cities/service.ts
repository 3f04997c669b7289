import { normalizeSearchText } from '@rondo/football-rules/input';
import { BadRequestError, NotFoundError } from '../../http/errors';
import { listCities, listSearchableCities } from './repository';
import type { City, CityChoice, Coordinates, Country } from './schemas';

export interface ResolvedCity {
  country: string;
  cityName: string;
  /** Equal for every spelling of one city. */
  cityKey: string;
}

const MAX_SUGGESTION_COUNT = 8;
const MAX_CITY_DISTANCE_KM = 30;
const KM_PER_DEGREE = 111.2;

const countryNames = new Intl.DisplayNames('en-GB', { type: 'region' });

export function getCountryName(code: string): string {
  return countryNames.of(code) ?? code;
}

export async function listCountries(): Promise<Country[]> {
  const codes = new Set((await listCities()).map(city => city.country));
  return [...codes]
    .map(code => ({ code, name: getCountryName(code) }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export async function searchCities(country: string, query: string): Promise<City[]> {
  const prefix = normalizeSearchText(query);
  const cities = await listSearchableCities(country);
  // Alternate names include nicknames and airport codes, which would crowd out real names on a short prefix.
  const matchesAlternateName = (name: string): boolean =>
    prefix.length > 3 ? name.startsWith(prefix) : name === prefix;
  return cities
    .filter(entry => entry.searchName.startsWith(prefix) || entry.alternateSearchNames.some(matchesAlternateName))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(entry => entry.city);
}

export async function resolveCity({ country, city, cityId }: CityChoice): Promise<ResolvedCity> {
  const cities = await listSearchableCities(country);
  if (cities.length === 0) {
    throw new BadRequestError('COUNTRY_UNKNOWN', `country ${country} is not a known country code`);
  }
  const searchName = normalizeSearchText(city);
  const namesakes = [
    ...cities.filter(entry => entry.searchName === searchName),
    ...cities.filter(entry => entry.alternateSearchNames.includes(searchName)),
  ].map(entry => entry.city);
  const knownCity = namesakes.find(namesake => namesake.id === cityId) ?? namesakes[0];

  return knownCity
    ? { country, cityName: knownCity.name, cityKey: `${country}:${knownCity.id}` }
    : { country, cityName: city, cityKey: `${country}:~${searchName}` };
}

/** Returns the GeoNames id in `cityKey`, or null for a city that is known only by its typed name. */
export function getCityId(cityKey: string): number | null {
  const id = /^[A-Z]{2}:(\d+)$/.exec(cityKey)?.[1];
  return id === undefined ? null : Number(id);
}

// An equirectangular approximation, which is accurate enough within MAX_CITY_DISTANCE_KM.
function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos((from.latitude * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(from.latitude - to.latitude, (from.longitude - to.longitude) * longitudeScale);
}

/** The nearest entry is often a suburb, so population is weighed against distance. */
export async function findCityAt(coordinates: Coordinates): Promise<City> {
  const [best] = (await listCities())
    .filter(city => computeDistanceKm(coordinates, city) <= MAX_CITY_DISTANCE_KM)
    .map(city => ({ city, weight: city.population / (computeDistanceKm(coordinates, city) + 3) ** 2 }))
    .sort((first, second) => second.weight - first.weight);
  if (!best) {
    throw new NotFoundError('CITY_NOT_FOUND', `No city is within ${MAX_CITY_DISTANCE_KM} km of the coordinates`);
  }
  return best.city;
}
