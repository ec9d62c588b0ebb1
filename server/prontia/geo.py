"""Distance between coordinates."""

from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_000


def compute_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> float:
    """Return the haversine distance in meters between two positions given in degrees."""
    lat_term = sin(radians(to_lat - from_lat) / 2) ** 2
    lng_term = sin(radians(to_lng - from_lng) / 2) ** 2
    haversine = lat_term + cos(radians(from_lat)) * cos(radians(to_lat)) * lng_term
    # Rounding can push the value above 1 for antipodal positions.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))
