// The sample town's plan. Positions are in blocks east and north of its centre.

export const CENTRE = { lat: 39.8283, lon: -98.5795 };
export const TOWN = { city: 'Sampleton', state: 'KS', zip: '66999' };

const BLOCK = { lat: 0.0014, lon: 0.0018 };
export const BLOCKS_OUT = 8;

const EAST_WEST =
  `Willow Sycamore Poplar Locust Juniper Hickory Elm Cedar Main Oak
  Alder Birch Chestnut Dogwood Hawthorn Linden Maple`.split(/\s+/);
const NORTH_SOUTH =
  `Bluestem Sunflower Meadowlark Cottonwood Depot Mill Prairie Union
  Center Market Harvest Orchard Foundry College Quarry Windmill Ridge`.split(
    /\s+/,
  );

export const streetName = north => `${EAST_WEST[north + BLOCKS_OUT]} Street`;
export const avenueName = east => `${NORTH_SOUTH[east + BLOCKS_OUT]} Avenue`;

export const pointAt = (east, north) => ({
  lat: CENTRE.lat + north * BLOCK.lat,
  lon: CENTRE.lon + east * BLOCK.lon,
});

const PARKS = [
  { name: 'Courthouse Green', blocks: [-2, 1, -1, 2] },
  { name: 'Founders Park', blocks: [3, -6, 6, -4] },
  { name: 'Meadowlark Fields', blocks: [-7, 4, -5, 7] },
];

export const isInPark = (east, north) =>
  PARKS.some(
    ({ blocks: [left, bottom, right, top] }) =>
      east > left && east < right && north > bottom && north < top,
  );

function position(east, north) {
  const { lat, lon } = pointAt(east, north);
  return [lon, lat];
}

const feature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

const steps = (count, at) =>
  Array.from({ length: count + 1 }, (_, step) => at(step / count));

/** One line, or several where a park interrupts it. */
function road(name, line, blockAt) {
  const isThrough = line === 0;
  const length = isThrough ? 5 * BLOCKS_OUT : BLOCKS_OUT;
  const rank = line % 4 === 0 ? 2 : 3;
  const stretches = [[]];
  for (let along = -length; along <= length; along++) {
    stretches.at(-1).push(position(...blockAt(along)));
    if (isInPark(...blockAt(along + 0.5))) stretches.push([]);
  }
  return stretches
    .filter(points => points.length > 1)
    .map(points =>
      feature('LineString', points, { kind: 'street', name, rank }),
    );
}

function park({ name, blocks: [left, bottom, right, top] }) {
  const ring = [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
    [left, bottom],
  ].map(corner => position(...corner));
  return feature('Polygon', [ring], { kind: 'park', name });
}

function waters() {
  const river = steps(120, share => {
    const north = (share - 0.5) * 80;
    return position(
      12 + 1.6 * Math.sin(north / 3) + Math.sin(north / 1.3) / 2,
      north,
    );
  });
  const shore = steps(48, share => {
    const angle = 2 * Math.PI * (share % 1);
    const reach = 1 + Math.sin(3 * angle) / 6;
    return position(
      -12.5 + 3 * reach * Math.cos(angle),
      -5 + 2.4 * reach * Math.sin(angle),
    );
  });
  return [
    feature('LineString', river, {
      kind: 'waterway',
      name: 'Pretend River',
      rank: 2,
    }),
    feature('Polygon', [shore], { kind: 'water', name: 'Lake Example' }),
  ];
}

export function townFeatures() {
  const lines = steps(2 * BLOCKS_OUT, share => (2 * share - 1) * BLOCKS_OUT);
  const bypass = steps(40, share =>
    position((share - 0.5) * 90, 11 + 14 * (share - 0.5) ** 2),
  );
  return [
    ...PARKS.map(park),
    ...waters(),
    ...lines.flatMap(north =>
      road(streetName(north), north, east => [east, north]),
    ),
    ...lines.flatMap(east =>
      road(avenueName(east), east, north => [east, north]),
    ),
    feature('LineString', bypass, {
      kind: 'street',
      name: 'Sampleton Bypass',
      rank: 1,
    }),
    feature('Point', position(0, 0), {
      kind: 'city_label',
      name: TOWN.city,
      rank: 2,
    }),
  ];
}
