// Drawn in the page, since a city view would otherwise fetch sixty images.
import { drawGlyphs, drawPins } from '../pinArt';
import shapes from './shapes.json';

const asSources = drawings =>
  Object.fromEntries(
    drawings.map(([name, svg]) => [
      name,
      { uri: `data:image/svg+xml,${encodeURIComponent(svg)}` },
    ]),
  );

export const PIN_IMAGES = asSources(drawPins(shapes));
export const GLYPH_IMAGES = asSources(drawGlyphs(shapes));
