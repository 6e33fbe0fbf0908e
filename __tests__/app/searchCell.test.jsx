import { packPlaces } from '../../domain/packed';
import { api } from '../../src/api/client';
import { pause } from '../../src/api/pause';
import { fetchPackedCell } from '../../src/features/place/api/cells';
import { VET } from './vet';

jest.mock('../../src/api/pause', () => ({ pause: jest.fn(async () => {}) }));

test('a large cell is unpacked whole, with a pause after each thousand places', async () => {
  let serial = 0;
  const packs = [600, 600, 1500, 3, 3].map(count =>
    Array.from({ length: count }, () => ({
      ...VET,
      id: VET.id.slice(0, -8) + String(serial++).padStart(8, '0'),
    })),
  );
  api.defaults.adapter = async config => ({
    status: 200,
    data: packs.flatMap(packPlaces),
    config,
  });

  expect(await fetchPackedCell({ level: 3, x: -309, y: 124 })).toEqual(
    packs.flat(),
  );
  // After the parse, after 600 + 600, and after 1,500.
  expect(pause).toHaveBeenCalledTimes(3);
});
