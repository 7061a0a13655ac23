"""Search compared with a plain in-memory filter, on seeded random listings and filters."""

from dataclasses import replace
from random import Random

import pytest

from keelway.core.shipping import SUITABLE_VESSEL_TYPES, Packaging, VesselType
from keelway.market.listings import remove_listing
from keelway.ports.catalog import get_port
from keelway.ports.distance import calculate_great_circle_nm
from tests.market.factories import Source, get_future_date, search_source_ids, write_listing
from tests.organizations.factories import create_admin
from tests.support.application import call_service

# Suva is at 178°E; Apia and Nuku'alofa are across the antimeridian from it.
PORTS = ["FJSUV", "WSAPW", "TOTBU", "BRSSZ", "BRPNG", "NLRTM", "DEHAM"]
TITLES = ["Baltic Heron", "Cape Heron", "Óleo de soja", "100% Pearl"]
TITLES_BY_TEXT = {"heron": TITLES[:2], "HER cape": TITLES[1:2], "oleo": TITLES[2:3], "%": []}
SIZES = [5_000, 20_000, 38_200, 80_000]


def generate_source(random, org_id):
    kind = random.choice(["voyage", "vessel", "cargo"])
    has_dates = kind != "vessel" or random.random() < 0.7
    return Source(
        org_id,
        kind,
        title=random.choice(TITLES),
        vessel_type=random.choice(list(VesselType)),
        packaging=random.choice(list(Packaging)),
        dwt=random.choice(SIZES),
        available_t=random.choice([0, *SIZES]),
        load_port=random.choice(PORTS),
        discharge_port=random.choice(PORTS),
        start=get_future_date(random.randint(-20, 40)) if has_dates else None,
        day_count=random.choice([0, 5, 10, 400]),
        rate=random.randint(10, 14),
    )


def generate_filters(random):
    first_day = random.choice([-5, 0, 10, 30, 300])
    options = {
        "text": random.choice(list(TITLES_BY_TEXT)),
        "loadPort": random.choice(PORTS),
        "dischargePort": random.choice(PORTS),
        "nearPort": random.choice(PORTS),
        "dateFrom": get_future_date(first_day),
        "dateTo": get_future_date(first_day + random.randint(0, 20)),
        "vesselType": random.choice(list(VesselType)),
        "packaging": random.choice(list(Packaging)),
        **{
            name: random.choice(SIZES)
            for name in ["minDwt", "maxDwt", "minQuantityT", "maxQuantityT"]
        },
    }
    filters = dict(random.sample(list(options.items()), random.randint(0, 3)))
    return filters | {"radiusNm": random.choice([200, 500, 800])}


def is_match(source, tab, filters):
    is_cargo, is_vessel = source.kind == "cargo", source.kind == "vessel"
    available_t = source.dwt if is_vessel else source.available_t
    dwt = available_t if is_cargo else source.dwt
    load_port = source.load_port if source.start else None
    vessel_types = SUITABLE_VESSEL_TYPES[source.packaging] if is_cargo else [source.vessel_type]
    tests = {
        "text": lambda text: source.title in TITLES_BY_TEXT[text],
        "loadPort": lambda code: load_port == code,
        "dischargePort": lambda code: not is_vessel and source.discharge_port == code,
        "nearPort": lambda code: load_port and get_distance(load_port, code) <= filters["radiusNm"],
        "radiusNm": lambda _radius: True,
        "dateFrom": lambda day: source.start and source.end >= day,
        "dateTo": lambda day: source.start and source.start <= day,
        "vesselType": lambda vessel_type: vessel_type in vessel_types,
        "packaging": lambda packaging: (
            source.packaging == packaging
            if is_cargo
            else source.vessel_type in SUITABLE_VESSEL_TYPES[packaging]
        ),
        "minDwt": lambda limit: dwt >= limit,
        "maxDwt": lambda limit: dwt <= limit,
        "minQuantityT": lambda limit: available_t >= limit,
        "maxQuantityT": lambda limit: available_t <= limit,
    }
    is_listed = available_t > 0 and (not source.start or source.end >= get_future_date(0))
    return (
        is_listed
        and is_cargo == (tab == "cargo")
        and all(tests[name](value) for name, value in filters.items())
    )


def get_distance(first_code, second_code):
    return calculate_great_circle_nm(get_port(first_code).position, get_port(second_code).position)


def create_sources(random, owner, count):
    sources = [generate_source(random, owner.org_id) for _ in range(count)]
    call_service(lambda: [write_listing(source) for source in sources])
    return sources


@pytest.mark.parametrize("seed", range(3))
def test_search_returns_what_a_plain_filter_does(seed):
    random, owner = Random(seed), create_admin()
    sources = create_sources(random, owner, 120)

    for _ in range(80):
        tab, filters = random.choice(["vessels", "cargo"]), generate_filters(random)
        sort = random.choice(["laycan", "rate", "newest"])
        expected = [source.id for source in sources if is_match(source, tab, filters)]

        actual = search_source_ids(owner, tab, **filters, sort=sort)

        assert sorted(actual) == sorted(expected), (tab, filters)


@pytest.mark.parametrize("sort", ["laycan", "rate", "newest"])
def test_paging_neither_skips_nor_repeats_while_listings_change(sort):
    random, owner = Random(sort), create_admin()
    sources = create_sources(random, owner, 90)
    remaining = [source for source in sources if is_match(source, "vessels", {})]

    def add_book_and_remove_listings():
        create_sources(random, owner, 2)
        call_service(write_listing, replace(random.choice(remaining), available_t=1))
        call_service(remove_listing, remaining.pop(random.randrange(len(remaining))).id)

    actual = search_source_ids(
        owner, between_pages=add_book_and_remove_listings, sort=sort, limit=4
    )

    assert len(actual) == len(set(actual))
    assert {source.id for source in remaining} <= set(actual)
