import { metresBetween } from '../../../../domain/distance';

const GLIDE_MS = 450;
const GLIDE_METRES = 3000;

/** Near moves glide. Far ones jump, so the cells in between are never loaded. */
export function moveDuration(view, destination) {
  if (!view || destination.isStart) return 0;
  const reach = GLIDE_METRES * 2 ** Math.max(0, 14 - view.zoom);
  const isNear =
    metresBetween(view.centre, destination) < reach &&
    Math.abs((destination.zoom ?? view.zoom) - view.zoom) <= 4;
  return isNear ? GLIDE_MS : 0;
}
