import { clipPolyline } from 'lineclip';
import { splitAtAntimeridian } from './cells.js';
import { US_OUTLINE } from './usOutline.js';

const RINGS = US_OUTLINE.map(flat =>
  Array.from({ length: flat.length / 2 }, (_, i) =>
    flat.slice(i * 2, i * 2 + 2),
  ),
);

/** Whether a closed ring of `[lon, lat]` points surrounds a point. */
export function ringContains(ring, [lon, lat]) {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const [x1, y1] = ring[i - 1];
    const [x2, y2] = ring[i];
    const spansLatitude = y1 > lat !== y2 > lat;
    if (spansLatitude && lon < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1)) {
      inside = !inside;
    }
  }
  return inside;
}

/** Whether any of a view shows the 50 states or DC. It may run past ±180°. */
export function viewTouchesCoverage(view) {
  return splitAtAntimeridian(view).some(box =>
    RINGS.some(
      ring => ringContains(ring, box) || clipPolyline(ring, box).length > 0,
    ),
  );
}
