import { CITY_NAME_LENGTH } from '@rondo/football-rules/input';
import { z } from 'zod';
import { createTextSchema } from '../../http/schemas';

export const countryCodeSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'must be an ISO 3166-1 alpha-2 code');

export const countrySchema = z.object({ code: z.string(), name: z.string() }).meta({ id: 'Country' });

export const citySchema = z
  .object({
    id: z.int().describe('The GeoNames id'),
    name: z.string(),
    country: z.string(),
    region: z.string().nullable().describe('A state or nation abbreviation, where the country has them'),
  })
  .meta({ id: 'City' });

export const cityChoiceSchema = z
  .object({
    country: countryCodeSchema,
    city: createTextSchema(CITY_NAME_LENGTH),
    cityId: z.int().nullish().describe('The id of a chosen suggestion; it selects among cities of one name'),
  })
  .meta({ id: 'CityChoice' });

export const citySearchSchema = z.object({ country: countryCodeSchema, query: z.string().max(CITY_NAME_LENGTH.max) });

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

export type Country = z.infer<typeof countrySchema>;
export type City = z.infer<typeof citySchema>;
export type CityChoice = z.infer<typeof cityChoiceSchema>;
export type Coordinates = z.infer<typeof coordinatesSchema>;
