"""Projects a voyage onto static/coastlines.svg, which is in Web Mercator."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from keelway.ports.distance import Position
from keelway.sea_routes.geometry import Floats, convert_to_degrees, convert_to_vectors, densify_path
from keelway.tracking.chart_labels import Box, Point, lay_out_labels
from keelway.tracking.schemas import TrackingResponse

WIDTH, HEIGHT, MARGIN = 480, 360, 40
COASTLINE_UNITS_PER_DEGREE = 20
MAX_LATITUDE = 85
MIN_SPAN_DEG = 6
STEP_NM = 100


@dataclass(frozen=True)
class ChartPort:
    name: str
    point: Point
    label: Box


@dataclass(frozen=True)
class Chart:
    """Coordinates are in the chart's view box."""

    land_transforms: list[str]
    track_points: str
    remaining_points: str
    origin: ChartPort
    destination: ChartPort
    vessel: Point | None
    width: int = WIDTH
    height: int = HEIGHT


def build_chart(tracking: TrackingResponse, origin_name: str, destination_name: str) -> Chart:
    latest = tracking.latest_position
    vessel = [(latest.lat, latest.lon)] if latest else []
    route = _project_line(tracking.route, tracking.route[0][1])
    middle_lon = float(route[:, 0].min() + route[:, 0].max()) / 2
    lines = [
        _project_line(line, middle_lon)
        for line in (tracking.track + vessel, vessel + tracking.remaining_route, vessel)
    ]
    points = np.vstack([route, *lines])
    minimum, maximum = points.min(axis=0), points.max(axis=0)
    size = np.array([WIDTH, HEIGHT])
    scale = float(((size - 2 * MARGIN) / np.maximum(maximum - minimum, MIN_SPAN_DEG)).min())
    offset = size / 2 - (minimum + maximum) / 2 * scale
    route_points, track_points, remaining_points, vessel_points = (
        [(x, y) for x, y in (line * scale + offset).round(1).tolist()] for line in (route, *lines)
    )
    vessel_point = vessel_points[0] if vessel_points else None
    ports = [(origin_name, route_points[0]), (destination_name, route_points[-1])]
    labels = lay_out_labels(ports, [track_points, remaining_points], vessel_point, (WIDTH, HEIGHT))
    return Chart(
        land_transforms=[
            f"translate({offset[0] + world_lon * scale:.2f} {offset[1]:.2f})"
            f" scale({scale / COASTLINE_UNITS_PER_DEGREE:.6f})"
            for world_lon in (-360, 0, 360)
        ],
        track_points=_format_points(track_points),
        remaining_points=_format_points(remaining_points),
        origin=ChartPort(*ports[0], labels[0]),
        destination=ChartPort(*ports[1], labels[1]),
        vessel=vessel_point,
    )


def _project_line(waypoints: Sequence[Position], reference_lon: float) -> Floats:
    """Return geodesic points with continuous longitudes, on the world copy at `reference_lon`."""
    if not waypoints:
        return np.empty((0, 2))
    lats, lons = convert_to_degrees(densify_path(convert_to_vectors(waypoints), STEP_NM)[0])
    xs = np.unwrap(lons, period=360)
    xs -= 360 * round(((xs.min() + xs.max()) / 2 - reference_lon) / 360)
    ys = -np.degrees(np.arcsinh(np.tan(np.radians(np.clip(lats, -MAX_LATITUDE, MAX_LATITUDE)))))
    return np.column_stack([xs, ys])


def _format_points(points: Sequence[Point]) -> str:
    return " ".join(f"{x},{y}" for x, y in points)
