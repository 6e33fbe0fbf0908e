// Writes domain/usOutline.js. Run it after updating country-coder.
import { writeFile } from 'node:fs/promises';
import { feature } from '@rapideditor/country-coder';
import { format } from 'prettier';

const WIKIDATA_IDS = { contiguous: 'Q578170', alaska: 'Q797', hawaii: 'Q782' };

const rings = Object.values(WIKIDATA_IDS)
  .flatMap(id => feature(id).geometry.coordinates)
  .map(([outer]) => outer.flat().map(degrees => Number(degrees.toFixed(3))));

const source = `// Written by scripts/build-us-outline.js from country-coder (ISC licence).
// Rings of lon, lat, lon, lat... around the 50 states and their coastal waters.
export const US_OUTLINE = ${JSON.stringify(rings)};`;

await writeFile(
  new URL('../domain/usOutline.js', import.meta.url),
  await format(source, { parser: 'babel' }),
);
