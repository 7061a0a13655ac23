"""Fictional vessels, built to common designs."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from dev.demo.context import Demo, set_clock_back
from keelway.core.clock import get_today
from keelway.core.shipping import VesselType
from keelway.fleet.editing import create_vessel
from keelway.fleet.imo import compute_check_digit
from keelway.fleet.schemas import AvailabilityRequest, HoldRequest, VesselRequest


@dataclass(frozen=True)
class Design:
    type: VesselType
    dwt: int
    loa: str
    beam: str
    draft: str
    hold_count: int


HANDYSIZE = Design(VesselType.BULK, 38_200, "180.0", "30.0", "10.5", 5)
SMALL_HANDYSIZE = Design(VesselType.BULK, 28_400, "169.4", "27.2", "9.8", 5)
SUPRAMAX = Design(VesselType.BULK, 56_800, "190.0", "32.3", "12.8", 5)
ULTRAMAX = Design(VesselType.BULK, 63_500, "199.9", "32.3", "13.3", 5)
KAMSARMAX = Design(VesselType.BULK, 82_000, "229.0", "32.3", "14.4", 7)
CAPESIZE = Design(VesselType.BULK, 180_600, "292.0", "45.0", "18.2", 9)
CHEMICAL_TANKER = Design(VesselType.TANKER, 19_900, "144.0", "24.2", "9.6", 5)
PRODUCT_TANKER = Design(VesselType.TANKER, 49_900, "183.0", "32.2", "13.1", 6)
AFRAMAX = Design(VesselType.TANKER, 114_800, "249.9", "44.0", "15.0", 6)
FEEDER = Design(VesselType.CONTAINER, 13_700, "148.0", "23.3", "8.5", 3)
FEEDERMAX = Design(VesselType.CONTAINER, 37_100, "195.0", "32.2", "11.5", 5)
COASTER = Design(VesselType.GENERAL, 8_100, "118.4", "15.9", "7.2", 2)
MULTIPURPOSE = Design(VesselType.GENERAL, 17_500, "143.2", "22.8", "9.7", 3)
BARGE = Design(VesselType.TUG_BARGE, 7_500, "91.4", "24.4", "4.3", 1)
LARGE_BARGE = Design(VesselType.TUG_BARGE, 10_500, "100.6", "27.4", "5.0", 1)

# By organization key: name, design, built year, flag, and the ports where it is open.
FLEETS: dict[str, list[tuple[str, Design, int, str, list[str]]]] = {
    "heron": [
        ("Baltic Heron", HANDYSIZE, 2016, "MT", ["BRSSZ", "NLRTM"]),
        ("Aegean Heron", SUPRAMAX, 2014, "GR", ["ROCND"]),
        ("Atlantic Heron", KAMSARMAX, 2020, "LR", ["BRSSZ", "USMSY"]),
        ("Andean Heron", ULTRAMAX, 2019, "MH", ["ARROS"]),
        ("Coral Heron", SMALL_HANDYSIZE, 2011, "MT", []),
        ("Ionian Heron", MULTIPURPOSE, 2013, "CY", ["TRIZM"]),
        ("Nordic Heron", HANDYSIZE, 2018, "MT", ["BRPNG"]),
        ("Pacific Heron", KAMSARMAX, 2022, "MH", []),
    ],
    "meridian": [
        ("Cape Meridian", ULTRAMAX, 2018, "NO", ["BRSSZ"]),
        ("Iron Meridian", CAPESIZE, 2015, "LR", ["AUPHE"]),
        ("Polar Meridian", CAPESIZE, 2021, "NO", []),
        ("Amber Meridian", KAMSARMAX, 2017, "MH", ["ZARCB"]),
        ("Silver Meridian", SUPRAMAX, 2012, "BS", []),
        ("Fjord Meridian", COASTER, 2009, "NO", ["GBIMM", "PLGDN"]),
        ("Skagen Meridian", COASTER, 2014, "NO", []),
        ("Tropic Meridian", MULTIPURPOSE, 2016, "AG", ["BEANR"]),
    ],
    "corvo": [
        ("Corvo Aurora", PRODUCT_TANKER, 2019, "DK", ["AEFJR"]),
        ("Corvo Borealis", PRODUCT_TANKER, 2016, "DK", ["NLRTM"]),
        ("Corvo Castor", AFRAMAX, 2020, "SG", ["USHOU"]),
        ("Corvo Delphi", CHEMICAL_TANKER, 2015, "MT", ["SGSIN"]),
        ("Corvo Electra", CHEMICAL_TANKER, 2021, "DK", []),
        ("Corvo Fortuna", AFRAMAX, 2013, "MH", []),
        ("Corvo Gemini", PRODUCT_TANKER, 2023, "SG", []),
    ],
    "jadebay": [
        ("Jade Express", FEEDERMAX, 2020, "HK", ["CNSHG"]),
        ("Jade Harbour", FEEDER, 2012, "HK", ["IDSUB"]),
        ("Jade Lantern", FEEDER, 2017, "PA", ["KRPUS"]),
        ("Jade Monsoon", FEEDERMAX, 2022, "SG", []),
        ("Jade Orchid", FEEDER, 2010, "HK", []),
        ("Jade Phoenix", MULTIPURPOSE, 2015, "HK", ["THLCH"]),
        ("Jade River", SUPRAMAX, 2013, "PA", ["CAVAN"]),
        ("Jade Summit", KAMSARMAX, 2019, "HK", []),
    ],
    "selat": [
        ("Selat Dawn", HANDYSIZE, 2017, "SG", []),
        ("Selat Pearl", SUPRAMAX, 2015, "SG", ["SGSIN"]),
        ("Selat Breeze", MULTIPURPOSE, 2012, "SG", ["MYPKG"]),
        ("Selat Star", COASTER, 2010, "ID", []),
        ("Selat Borneo 301", BARGE, 2018, "ID", ["IDBDJ"]),
        ("Selat Borneo 302", BARGE, 2018, "ID", []),
        ("Selat Java 330", LARGE_BARGE, 2021, "ID", ["IDSUB"]),
    ],
    "newwake": [("Newwake Pioneer", COASTER, 2008, "CY", [])],
}


def seed_fleet(demo: Demo) -> None:
    for org_key, fleet in FLEETS.items():
        for name, design, built_year, flag, open_ports in fleet:
            index = len(demo.vessels)
            imo_digits = str(940_000 + (built_year - 2008) * 3_700 + index * 83)
            body = VesselRequest(
                name=name,
                imo=imo_digits + compute_check_digit(imo_digits),
                type=design.type,
                dwt=Decimal(design.dwt),
                loa=Decimal(design.loa),
                beam=Decimal(design.beam),
                draft=Decimal(design.draft),
                built_year=built_year,
                flag=flag,
                holds=_build_holds(design),
                availability=_build_availability(open_ports, 6 + index * 5 % 24),
                listed=bool(open_ports),
            )
            with set_clock_back(timedelta(days=150 - index)):
                demo.vessels[name] = create_vessel(demo.admins[org_key], body)


def _build_holds(design: Design) -> list[HoldRequest]:
    """Return equal holds, except hold 1, which the bow makes smaller."""
    capacity_t = (design.dwt // design.hold_count // 100 + 2) * 100
    capacities = [capacity_t] * (design.hold_count - 1)
    return [
        HoldRequest(number=number, capacity_t=Decimal(capacity))
        for number, capacity in enumerate([design.dwt - sum(capacities), *capacities], start=1)
    ]


def _build_availability(open_ports: list[str], first_day_offset: int) -> list[AvailabilityRequest]:
    first_date = get_today() + timedelta(days=first_day_offset)
    return [
        AvailabilityRequest(
            from_date=first_date + timedelta(days=40 * index),
            to_date=first_date + timedelta(days=40 * index + 14),
            open_port=open_port,
        )
        for index, open_port in enumerate(open_ports)
    ]
