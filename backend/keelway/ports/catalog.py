"""The bundled UN/LOCODE ports, loaded into memory on first use."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

from keelway.ports.distance import Position, calculate_great_circle_nm

PORTS_PATH = Path(__file__).parent / "data" / "ports.csv"
ALIAS_SEPARATOR = "|"
CELL_SIZE_DEG = 5


@dataclass(frozen=True, slots=True)
class Port:
    code: str
    name: str
    country: str
    lat: float
    lon: float
    time_zone: str
    aliases: tuple[str, ...] = ()
    size_rank: int = 0
    """Search order: 0 is a major port and 3 a minor one."""

    @property
    def position(self) -> Position:
        return (self.lat, self.lon)


@cache
def load_ports() -> Mapping[str, Port]:
    """Return every port by its UN/LOCODE."""
    with PORTS_PATH.open(encoding="utf-8", newline="") as file:
        return {
            row["code"]: Port(
                code=row["code"],
                name=row["name"],
                country=row["code"][:2],
                lat=float(row["lat"]),
                lon=float(row["lon"]),
                time_zone=row["time_zone"],
                aliases=tuple(filter(None, row["aliases"].split(ALIAS_SEPARATOR))),
                size_rank=int(row["size_rank"]),
            )
            for row in csv.DictReader(file)
        }


def find_port(code: str) -> Port | None:
    return load_ports().get(code)


def get_port(code: str) -> Port:
    """Return the port of an already validated `code`; raise `KeyError` for any other value."""
    return load_ports()[code]


@lru_cache(maxsize=1024)
def find_ports_within(code: str, radius_nm: float) -> tuple[Port, ...]:
    """Return the port `code` and the others within `radius_nm` of it, nearest first."""
    center = get_port(code).position
    distances = {
        port.code: calculate_great_circle_nm(center, port.position)
        for port in load_ports().values()
        # A degree of latitude is just over 60 nm, so the other ports are out of range.
        if abs(port.lat - center[0]) * 60 <= radius_nm
    }
    codes = [other for other, distance in distances.items() if distance <= radius_nm]
    codes.sort(key=lambda other: (distances[other], other != code))
    return tuple(map(get_port, codes))


def get_cell(port: Port) -> int:
    """Return the number of the grid cell that holds `port`. Listings store it."""
    row, column = (port.lat + 90) // CELL_SIZE_DEG, (port.lon + 180) // CELL_SIZE_DEG
    return int(row * (360 // CELL_SIZE_DEG) + column)


@lru_cache(maxsize=4096)
def find_cells_within(code: str, radius_nm: float) -> tuple[int, ...]:
    """Return the grid cells that hold a port within `radius_nm` of the port `code`."""
    return tuple(sorted(set(map(get_cell, find_ports_within(code, radius_nm)))))
