"""Real trade lanes at plausible rates. Each yields a voyage and a cargo order that fits it."""

# One trade per line reads as a table.
# ruff: noqa: E501

from dataclasses import dataclass, replace
from datetime import timedelta

from keelway.core.clock import get_today
from keelway.core.shipping import Packaging


@dataclass(frozen=True)
class Trade:
    vessel_name: str
    load_port: str
    discharge_port: str
    capacity_t: int
    rate_per_t: str
    shipper_key: str
    commodity: str
    quantity_t: int
    # Days from today to the start of the laycan.
    day_offset: int
    packaging: Packaging = Packaging.BULK

    @property
    def listing_age(self) -> timedelta:
        """How long ago the voyage and the order were posted."""
        return timedelta(days=max(5, 18 - self.day_offset), hours=self.quantity_t % 23)

    def build_itinerary(self) -> dict[str, object]:
        laycan_start = get_today() + timedelta(days=self.day_offset)
        return {
            "load_port": self.load_port,
            "discharge_port": self.discharge_port,
            "laycan_start": laycan_start,
            "laycan_end": laycan_start + timedelta(days=6),
        }


# fmt: off
_MARKET_TRADES = [
    Trade("Baltic Heron", "BRSSZ", "NLRTM", 36_000, "31.50", "granaria", "Soybean meal", 12_000, 14),
    Trade("Aegean Heron", "ROCND", "EGALY", 54_000, "15.25", "granaria", "Milling wheat", 30_000, 9),
    Trade("Atlantic Heron", "BRSSZ", "CNQDG", 66_000, "38.40", "granaria", "Soybeans", 60_000, 18),
    Trade("Andean Heron", "ARROS", "DZALG", 42_000, "36.00", "granaria", "Yellow corn", 25_000, 21),
    Trade("Coral Heron", "BRSSZ", "MACAS", 27_000, "33.75", "granaria", "Raw sugar", 18_000, 11),
    Trade("Nordic Heron", "BRPNG", "DEHAM", 36_500, "32.80", "granaria", "Soybean hulls", 8_000, 16),
    Trade("Ionian Heron", "TRIZM", "GBIMM", 16_000, "41.00", "ferrovale", "Steel coils", 6_500, 8, Packaging.BREAKBULK),
    Trade("Cape Meridian", "BRSSZ", "NLRTM", 60_000, "27.90", "fairlead", "Citrus pulp pellets", 22_000, 17),
    Trade("Iron Meridian", "AUPHE", "CNQDG", 170_000, "9.85", "ferrovale", "Iron ore fines", 170_000, 7),
    Trade("Polar Meridian", "BRTUB", "CNQDG", 170_000, "23.60", "ferrovale", "Iron ore pellets", 160_000, 24),
    Trade("Amber Meridian", "ZARCB", "INMUN", 78_000, "14.70", "ferrovale", "Steam coal", 75_000, 12),
    Trade("Silver Meridian", "USMSY", "JPCHB", 52_000, "49.50", "fairlead", "Yellow corn", 50_000, 26),
    Trade("Fjord Meridian", "PLGDN", "GBIMM", 7_600, "24.00", "fairlead", "Urea in big bags", 4_200, 5, Packaging.BAGS),
    Trade("Tropic Meridian", "BEANR", "NGLOS", 15_500, "68.00", "fairlead", "Steel pipes", 5_400, 19, Packaging.BREAKBULK),
    Trade("Corvo Aurora", "AEFJR", "KEMBA", 38_000, "29.40", "levant", "Gasoil", 35_000, 6, Packaging.LIQUID),
    Trade("Corvo Borealis", "NLRTM", "USNYC", 38_000, "26.75", "levant", "Gasoline", 37_000, 10, Packaging.LIQUID),
    Trade("Corvo Castor", "USHOU", "NLRTM", 95_000, "34.20", "levant", "Crude oil", 70_000, 15, Packaging.LIQUID),
    Trade("Corvo Delphi", "IDDUM", "PKKHI", 18_500, "47.00", "nusa", "Crude palm oil", 12_000, 13, Packaging.LIQUID),
    Trade("Corvo Gemini", "KRPUS", "SGSIN", 40_000, "18.90", "levant", "Jet fuel", 30_000, 22, Packaging.LIQUID),
    Trade("Jade Express", "CNSHG", "AEJEA", 30_000, "58.00", "levant", "Solar panels", 2_400, 9, Packaging.CONTAINERS),
    Trade("Jade Harbour", "IDSUB", "HKHKG", 11_000, "36.50", "nusa", "Green coffee", 960, 7, Packaging.CONTAINERS),
    Trade("Jade Phoenix", "THLCH", "PHMNL", 16_000, "25.50", "nusa", "White rice", 12_500, 12, Packaging.BAGS),
    Trade("Jade Summit", "AUNTL", "TWKHH", 79_000, "16.30", "ferrovale", "Coking coal", 72_000, 20),
    Trade("Selat Pearl", "IDBPN", "BDCGP", 54_000, "14.20", "ferrovale", "Steam coal", 50_000, 28),
    Trade("Selat Breeze", "MYPKG", "VNSGN", 16_000, "17.80", "nusa", "Palm kernel expeller", 9_000, 8),
    Trade("Selat Star", "IDSUB", "SGSIN", 7_500, "19.50", "nusa", "Plywood", 3_200, 4, Packaging.PALLETS),
    Trade("Selat Borneo 301", "IDBDJ", "IDSUB", 7_300, "6.40", "nusa", "Palm kernel shells", 7_000, 6),
    Trade("Jade River", "CAVAN", "CNSHG", 54_000, "28.60", "fairlead", "Potash", 44_000, 23),
]

# Their laycans have begun, so that later steps can book, load and sail them.
_PAST_TRADES = {
    "underway": Trade("Selat Dawn", "BRSSZ", "NLRTM", 36_000, "31.50", "granaria", "Soybeans", 20_000, -13),
    "underway_heron": Trade("Pacific Heron", "BRPNG", "CNQDG", 68_000, "37.25", "granaria", "Soybeans", 63_000, -24),
    "loading": Trade("Selat Pearl", "IDBPN", "VNSGN", 54_000, "9.80", "granaria", "Palm kernel expeller", 32_000, -2),
    "completed": Trade("Baltic Heron", "ARBUE", "ESVLC", 35_000, "34.00", "granaria", "Yellow corn", 30_000, -62),
    "completed_selat": Trade("Selat Dawn", "ARBUE", "BRSSZ", 36_000, "17.50", "granaria", "Milling wheat", 25_000, -29),
    "completed_referred": Trade("Nordic Heron", "BRPNG", "MACAS", 36_500, "29.25", "granaria", "Raw sugar", 28_000, -44),
}
# fmt: on

# By the key under which `Demo` holds the voyage and the cargo order.
TRADES: dict[str, Trade] = {
    **_PAST_TRADES,
    **{
        f"{trade.vessel_name}, later": replace(
            trade, day_offset=trade.day_offset + 60, quantity_t=trade.quantity_t * 9 // 10
        )
        for trade in _MARKET_TRADES
    },
    **{trade.vessel_name: trade for trade in _MARKET_TRADES},
}
DRAFT_KEYS = {"Aegean Heron, later", "Selat Star, later", "Corvo Gemini, later"}
