"""Build the bundled port file from UN/LOCODE, two port lists, GeoNames and data/.

Run from backend/ after `npm ci` and `poetry install --with data`:
poetry run python -m scripts.build_ports
"""

import csv
import unicodedata
from collections import defaultdict
from dataclasses import replace
from difflib import SequenceMatcher
from pathlib import Path

import numpy as np
from tzfpy import get_tzs

from keelway.ports.catalog import ALIAS_SEPARATOR, PORTS_PATH, Port
from keelway.ports.distance import Position, calculate_great_circle_nm
from keelway.ports.search import normalize_name
from keelway.sea_routes.land_mask import is_land
from scripts.port_sources import (
    Location,
    SourcePort,
    Town,
    get_name_key,
    read_locations,
    read_sea_ports,
    read_searoute_ports,
    read_subdivision_names,
    read_towns,
    read_zone_countries,
)

DATA_DIRECTORY = Path(__file__).parent / "data"
AGREEMENT_RADIUS_NM = 25
COAST_OFFSETS_DEGREES = np.arange(-4, 5) / 60
ZONE_COUNTRIES = read_zone_countries("zone.tab")
SHARED_ZONE_COUNTRIES = read_zone_countries("zone1970.tab")


def is_coastal(position: Position) -> bool:
    lats, lons = np.meshgrid(
        position[0] + COAST_OFFSETS_DEGREES, position[1] + COAST_OFFSETS_DEGREES
    )
    return not is_land(lats, lons).all()


def find_time_zone(position: Position, country: str) -> str | None:
    """Return the zone of `country` at `position`, or within a degree of it if that is at sea."""
    is_at_sea = not is_land(np.array([position[0]]), np.array([position[1]]))[0]
    for radius in (0, 0.05, 0.3, 0.6, 1) if is_at_sea else (0, 0.05):
        for angle in np.radians(np.arange(0, 360, 30)):
            lat, lon = position[0] + radius * np.sin(angle), position[1] + radius * np.cos(angle)
            for zone in get_tzs((lon + 180) % 360 - 180, min(lat, 90)):
                if country in ZONE_COUNTRIES.get(zone, []):
                    return zone
                # Northern Vietnam, for one, lies in a zone named after another country.
                if country in SHARED_ZONE_COUNTRIES.get(zone, []):
                    return next(own for own, codes in ZONE_COUNTRIES.items() if country in codes)
    return None


def has_similar_name(location: Location, source: SourcePort) -> bool:
    source_name = normalize_name(source.name)
    return any(
        name in source_name
        or source_name in name
        or SequenceMatcher(None, name, source_name).ratio() >= 0.75
        for name in map(normalize_name, location.names)
    )


def is_near(first: Position | None, second: Position) -> bool:
    return first is not None and calculate_great_circle_nm(first, second) <= AGREEMENT_RADIUS_NM


def match_sources(
    locations: dict[str, Location], sources: list[SourcePort]
) -> dict[str, list[SourcePort]]:
    """Group `sources` by official code: their own if it fits, else that of a port of their name."""
    namesakes = defaultdict(list)
    for location in locations.values():
        if location.is_port and not location.is_airport:
            for name in location.names:
                namesakes[get_name_key(location.code, name)].append(location)

    matches = defaultdict(list)
    for source in sources:
        own = locations.get(source.code)
        fits = (
            own
            and not own.is_airport
            and (has_similar_name(own, source) or is_near(own.position, source.position))
        )
        if fits:
            matches[source.code].append(source)
        # China has one code for the city and one for its port, so both take the match.
        if not fits or source.code.startswith("CN"):
            for other in namesakes[get_name_key(source.code, source.name)]:
                is_consistent = other.position is None or is_near(other.position, source.position)
                if other is not own and is_consistent:
                    matches[other.code].append(source)
    return matches


def find_towns(location: Location, towns: dict[tuple[str, str], list[Town]]) -> list[Town]:
    """Return the towns named like `location`. Only US subdivision codes agree between the lists."""
    return [
        town
        for town in towns.get(get_name_key(location.code, location.names[0]), [])
        if not location.code.startswith("US") or town.subdivision == location.subdivision
    ]


def choose_position(candidates: list[Position], towns: list[Town], country: str) -> Position | None:
    """Return the first of the candidates with the best support from other sources and the coast."""
    return max(
        (position for position in candidates if find_time_zone(position, country)),
        key=lambda position: (
            1.5 * is_coastal(position)
            + 2 * any(is_near(position, town.position) for town in towns)
            + sum(is_near(position, other) for other in candidates)
        ),
        default=None,
    )


def restore_accents(name: str, towns: list[Town]) -> list[str]:
    """Return the accented spellings of `name`, which UN/LOCODE limits to Latin-1."""
    return [
        town.name
        for town in towns
        # Macrons and dots below are marks of transliteration, absent from shipping documents.
        if not set(unicodedata.normalize("NFD", town.name)) & set("\u0304\u0323\u0331‘’")
        and name.isascii()
        and not town.name.isascii()
        and normalize_name(town.name) == normalize_name(name)
    ]


def build_port(
    location: Location,
    searoute_ports: list[SourcePort],
    sea_ports: list[SourcePort],
    towns: list[Town],
    correction: dict[str, str],
) -> Port | None:
    """Merge the entries for `location`; return None if they do not describe a seaport."""
    country = location.code[:2]
    candidates = [source.position for source in searoute_ports]
    candidates += [location.position] if location.position else []
    candidates += [source.position for source in sea_ports]
    is_unambiguous = all(is_near(towns[0].position, town.position) for town in towns)
    if location.is_port and location.position is None and is_unambiguous:
        candidates += [town.position for town in towns[:1]]
    if correction.get("lat"):
        candidates = [(float(correction["lat"]), float(correction["lon"]))]
    position = choose_position(candidates, towns, country)
    time_zone = position and find_time_zone(position, country)
    if position is None or time_zone is None:
        return None

    sources = [item for item in searoute_ports + sea_ports if is_near(position, item.position)]
    evidence_count = sum([location.is_port, bool(sources), is_coastal(position)])
    if not correction and (location.is_airport or evidence_count < 2):
        return None

    names = [
        correction.get("name", ""),
        *restore_accents(location.names[0], towns),
        *location.names,
        *correction.get("aliases", "").split(ALIAS_SEPARATOR),
        *(source.name for source in sources if source.name.isascii()),
    ]
    unique_names: dict[str, str] = {}
    for name in filter(None, names):
        unique_names.setdefault(normalize_name(name), name)
    name, *aliases = unique_names.values()
    size_rank = 1 if any(source.is_terminal for source in sources) else 2 if sources else 3
    return Port(location.code, name, country, *position, time_zone, tuple(aliases), size_rank)


def qualify_namesakes(ports: list[Port], locations: dict[str, Location]) -> list[Port]:
    """Add the subdivision, as in "Portland, Maine", to distant namesakes in one country."""
    subdivision_names = read_subdivision_names()
    namesakes = defaultdict(list)
    for port in ports:
        namesakes[get_name_key(port.code, port.name)].append(port)

    def qualify_name(port: Port) -> Port:
        subdivision = subdivision_names.get((port.country, locations[port.code].subdivision))
        is_ambiguous = any(
            # Nobody mistakes a major port for a minor one, so the major one keeps its plain name.
            not is_near(port.position, other.position) and other.size_rank - port.size_rank < 3
            for other in namesakes[get_name_key(port.code, port.name)]
        )
        if not is_ambiguous or subdivision is None:
            return port
        return replace(port, name=f"{port.name}, {subdivision}", aliases=(port.name, *port.aliases))

    return [qualify_name(port) for port in ports]


def read_corrections() -> dict[str, dict[str, str]]:
    with (DATA_DIRECTORY / "port_corrections.csv").open(encoding="utf-8", newline="") as file:
        return {row["code"]: row for row in csv.DictReader(file)}


def read_major_codes() -> set[str]:
    lines = (DATA_DIRECTORY / "major_ports.txt").read_text(encoding="utf-8").splitlines()
    return {code for line in lines if not line.startswith("#") for code in line.split()}


def write_ports(ports: list[Port]) -> None:
    with PORTS_PATH.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(["code", "name", "lat", "lon", "time_zone", "size_rank", "aliases"])
        for port in ports:
            lat, lon = round(port.lat, 4), round(port.lon, 4)
            aliases = ALIAS_SEPARATOR.join(port.aliases)
            writer.writerow(
                [port.code, port.name, lat, lon, port.time_zone, port.size_rank, aliases]
            )


def build_ports() -> None:
    locations, corrections, major_codes = read_locations(), read_corrections(), read_major_codes()
    searoute_ports = match_sources(locations, read_searoute_ports())
    sea_ports = match_sources(locations, read_sea_ports())
    towns = read_towns()
    ports = []
    for code, location in sorted(locations.items()):
        if location.is_port or searoute_ports[code] or sea_ports[code] or code in corrections:
            port = build_port(
                location,
                searoute_ports[code],
                sea_ports[code],
                find_towns(location, towns),
                corrections.get(code, {}),
            )
            if port:
                ports.append(replace(port, size_rank=0) if code in major_codes else port)

    write_ports(qualify_namesakes(ports, locations))
    if missing_codes := (major_codes | corrections.keys()) - {port.code for port in ports}:
        raise SystemExit(f"No UN/LOCODE entry or valid position for {sorted(missing_codes)}")
    print(f"Wrote {len(ports)} ports to {PORTS_PATH}")


if __name__ == "__main__":
    build_ports()
