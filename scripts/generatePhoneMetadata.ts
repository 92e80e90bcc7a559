/**
 * `npm run generate:phone-metadata`: extracts India from libphonenumber-js's metadata, which keeps
 * the other countries out of the bundle. Run it after upgrading that library.
 */
import { writeFileSync } from 'node:fs';

import metadata from 'libphonenumber-js/mobile/metadata';

const indiaMetadata = {
  version: metadata.version,
  country_calling_codes: { 91: ['IN'] },
  countries: { IN: metadata.countries.IN },
  nonGeographic: {},
};

writeFileSync('src/core/phoneMetadata.json', JSON.stringify(indiaMetadata));
