const EARTH_RADIUS_M = 6_371_000;

interface Coordinates {
  lat: number;
  lng: number;
}

const convertToRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The haversine distance, for display only: the server decides with its own result. */
export const computeDistanceM = (
  from: Coordinates,
  to: Coordinates,
): number => {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const lngScale =
    Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = Math.min(latTerm + lngScale * lngTerm, 1);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
};
