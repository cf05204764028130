import { isOnMap, MAP_ASPECT_RATIO, projectToMap, type MapPoint } from '../species/mapProjection';
import type { Sighting } from './schema';

export interface SightingCluster {
  /** The position of the first sighting, so that a marker always stands where a snake was seen. */
  point: MapPoint;
  sightings: Sighting[];
}

export interface ClusteredSightings {
  clusters: SightingCluster[];
  noCoordinatesCount: number;
  offMapCount: number;
}

/** In fractions of the map's width. */
function getSquaredDistance(left: MapPoint, right: MapPoint): number {
  return (left.x - right.x) ** 2 + ((left.y - right.y) / MAP_ASPECT_RATIO) ** 2;
}

function findNearestCluster(clusters: SightingCluster[], point: MapPoint, maxDistance: number): SightingCluster | null {
  let nearestCluster: SightingCluster | null = null;
  let nearestSquaredDistance = maxDistance ** 2;
  for (const cluster of clusters) {
    const squaredDistance = getSquaredDistance(cluster.point, point);
    if (squaredDistance < nearestSquaredDistance) {
      nearestCluster = cluster;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return nearestCluster;
}

/** Clusters are at least `minDistance` apart, as a fraction of the map's width, which bounds their number. */
export function clusterSightings(sightings: readonly Sighting[], minDistance: number): ClusteredSightings {
  const result: ClusteredSightings = { clusters: [], noCoordinatesCount: 0, offMapCount: 0 };
  for (const sighting of sightings) {
    const { lat, lng } = sighting;
    if (lat === null || lng === null) {
      result.noCoordinatesCount++;
    } else if (!isOnMap([lng, lat])) {
      result.offMapCount++;
    } else {
      const point = projectToMap([lng, lat]);
      const cluster = findNearestCluster(result.clusters, point, minDistance);
      if (cluster) {
        cluster.sightings.push(sighting);
      } else {
        result.clusters.push({ point, sightings: [sighting] });
      }
    }
  }
  return result;
}
