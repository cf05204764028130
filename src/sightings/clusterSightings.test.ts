import { buildSighting, buildSightings } from '../../test/builders/buildSighting';
import { clusterSightings } from './clusterSightings';

const SCATTERED_SIGHTINGS = buildSightings(5000).map((sighting, index) => ({
  ...sighting,
  lat: -15.5 - (index % 71) * 0.28,
  lng: 11 + (index % 97) * 0.27,
}));

test('bounds the clusters of 5,000 sightings that cover the map', () => {
  expect(clusterSightings(SCATTERED_SIGHTINGS, 1 / 9).clusters.length).toBeLessThan(90);
});

test('puts each sighting in exactly one cluster', () => {
  const ids = clusterSightings(SCATTERED_SIGHTINGS, 1 / 9).clusters.flatMap(({ sightings }) =>
    sightings.map(({ id }) => id),
  );

  expect(ids.sort()).toEqual(SCATTERED_SIGHTINGS.map(({ id }) => id));
});

test('adds a sighting to the nearer of two clusters within minDistance', () => {
  const sightings = [20, 24, 22.5].map(lng => buildSighting({ lng }));

  expect(clusterSightings(sightings, 1 / 9).clusters.map(cluster => cluster.sightings.length)).toEqual([1, 2]);
});
