"""Chooses the side of each port's marker on which its name covers the least."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from keelway.sea_routes.geometry import Floats

Point = tuple[float, float]

# The browser measures the text, so these estimate its size at the font size of tracking.css.
CHARACTER_WIDTH, LABEL_HEIGHT = 8.5, 16
MARKER_GAP, CLEARANCE, VESSEL_RADIUS = 11, 6, 20
LINE_SAMPLE_SPACING = 4
# A covered sample of a line costs 1.
COLLISION_COST = 1000
# In order of preference: right, left, above, below, then the corners.
DIRECTIONS = ((1, 0), (-1, 0), (0, -1), (0, 1), (1, -1), (-1, -1), (1, 1), (-1, 1))


@dataclass(frozen=True)
class Box:
    """A rectangle around the centre (`x`, `y`)."""

    x: float
    y: float
    half_width: float
    half_height: float

    def overlaps(self, other: "Box") -> bool:
        return (
            abs(self.x - other.x) < self.half_width + other.half_width
            and abs(self.y - other.y) < self.half_height + other.half_height
        )


def lay_out_labels(
    ports: Sequence[tuple[str, Point]],
    lines: Sequence[Sequence[Point]],
    vessel: Point | None,
    chart_size: Point,
) -> list[Box]:
    """Return the box of each port's name. Earlier ports choose first."""
    samples = _sample_lines(lines)
    obstacles = [Box(*point, MARKER_GAP / 2, MARKER_GAP / 2) for _name, point in ports]
    if vessel:
        obstacles.append(Box(*vessel, VESSEL_RADIUS, VESSEL_RADIUS))

    def compute_cost(box: Box) -> int:
        center = np.array([box.x, box.y])
        half_size = np.array([box.half_width, box.half_height]) + CLEARANCE
        is_clipped = bool((np.minimum(center, np.array(chart_size) - center) < half_size).any())
        collision_count = is_clipped + sum(box.overlaps(obstacle) for obstacle in obstacles)
        is_covered = (np.abs(samples - center) < half_size).all(axis=1)
        return collision_count * COLLISION_COST + int(is_covered.sum())

    labels = []
    for name, point in ports:
        label = min(_list_candidates(name, point), key=compute_cost)
        labels.append(label)
        obstacles.append(label)
    return labels


def _list_candidates(name: str, point: Point) -> list[Box]:
    half_width, half_height = len(name) * CHARACTER_WIDTH / 2, LABEL_HEIGHT / 2
    return [
        Box(
            round(point[0] + x_sign * (half_width + MARKER_GAP), 1),
            round(point[1] + y_sign * (half_height + MARKER_GAP), 1),
            half_width,
            half_height,
        )
        for x_sign, y_sign in DIRECTIONS
    ]


def _sample_lines(lines: Sequence[Sequence[Point]]) -> Floats:
    segments = [
        np.linspace(
            start, end, 1 + int(math.dist(start, end) / LINE_SAMPLE_SPACING), endpoint=False
        )
        for line in lines
        for start, end in pairwise(line)
    ]
    return np.vstack([np.empty((0, 2)), *segments])
