import { z } from 'zod';
import type { ApiModule } from '../../apiModule';
import type { ApiApp } from '../../http/apiApp';
import { citySchema, citySearchSchema, coordinatesSchema, countrySchema } from './schemas';
import { findCityAt, listCountries, searchCities } from './service';

const config = { access: 'session' } as const;

function registerRoutes(app: ApiApp): void {
  app.get(
    '/countries',
    { config, schema: { operationId: 'listCountries', response: { 200: z.array(countrySchema) } } },
    () => listCountries(),
  );

  app.get(
    '/cities',
    {
      config,
      schema: { operationId: 'searchCities', querystring: citySearchSchema, response: { 200: z.array(citySchema) } },
    },
    request => searchCities(request.query.country, request.query.query),
  );

  // A POST keeps the coordinates out of URLs, and so out of proxy logs.
  app.post(
    '/cities/lookup',
    { config, schema: { operationId: 'findCityAt', body: coordinatesSchema, response: { 200: citySchema } } },
    request => findCityAt(request.body),
  );
}

export const citiesModule: ApiModule = { registerRoutes };
