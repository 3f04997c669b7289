import { describe, expect, it } from 'vitest';
import { findCityAt, listCountries, resolveCity, searchCities } from '../src/routes/cities/service';

describe('resolveCity', () => {
  it.each(['münchen', 'Munchen', 'Munich', 'MÜNCHEN'])('resolves "%s" to Munich', async city => {
    expect(await resolveCity({ country: 'DE', city })).toMatchObject({ cityName: 'Munich', cityKey: 'DE:2867714' });
  });

  it('gives every spelling of an unknown village one key', async () => {
    const first = await resolveCity({ country: 'GB', city: 'Little Whingíng' });
    const second = await resolveCity({ country: 'GB', city: 'little-whinging' });

    expect(first.cityKey).toBe(second.cityKey);
  });

  it('selects among cities of one name by cityId', async () => {
    const portlandMaine = (await searchCities('US', 'Portland')).find(city => city.region === 'ME');

    const city = await resolveCity({ country: 'US', city: 'Portland', cityId: portlandMaine.id });

    expect(city.cityKey).toBe(`US:${portlandMaine.id}`);
  });
});

describe('searchCities', () => {
  it('suggests the most populous match first, without regard to accents', async () => {
    expect((await searchCities('BR', 'sao'))[0].name).toBe('São Paulo');
  });
});

describe('findCityAt', () => {
  it('prefers the city to its nearer suburb', async () => {
    expect((await findCityAt({ latitude: 51.556, longitude: -0.03 })).name).toBe('London');
  });

  it('finds no city in the open ocean', async () => {
    await expect(findCityAt({ latitude: 30, longitude: -40 })).rejects.toMatchObject({ code: 'CITY_NOT_FOUND' });
  });
});

describe('listCountries', () => {
  it('names each country in English', async () => {
    expect(await listCountries()).toContainEqual({ code: 'DE', name: 'Germany' });
  });
});
