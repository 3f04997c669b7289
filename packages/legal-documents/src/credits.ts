import type { LegalDocument } from './types';

export const CREDITS: LegalDocument = {
  title: 'Credits',
  summary: 'Rondo is built on open data, open typefaces and open-source software.',
  updatedOn: '2027-01-10',
  sections: [
    {
      heading: 'Cities',
      paragraphs: [
        'City names and locations come from GeoNames, under the Creative Commons Attribution 4.0 licence. Rondo uses a selection of its places.',
      ],
      links: [
        { label: 'GeoNames', url: 'https://www.geonames.org' },
        { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
      ],
    },
    {
      heading: 'Typefaces and icons',
      listItems: [
        'Inter, by the Inter Project Authors, under the SIL Open Font License 1.1.',
        'Barlow Condensed, by the Barlow Project Authors, under the SIL Open Font License 1.1.',
        'Material Design Icons, by Pictogrammers, under the Apache License 2.0.',
      ],
    },
    {
      heading: 'Software',
      listItems: [
        'React, React Native, React Navigation, Redux Toolkit, Reanimated, Gesture Handler, FlashList, VisionCamera, styled-components, i18next, React Hook Form, Zod, Socket.IO, Fastify, Kysely, Graphile Worker and the Sentry SDK, under the MIT License.',
        'Notifee, RootEncoder and sharp, under the Apache License 2.0.',
        'PostgreSQL, under the PostgreSQL License.',
      ],
    },
  ],
};
