from dev.demo.context import Demo, set_clock_back
from dev.demo.trades import DRAFT_KEYS, TRADES, Trade
from keelway.core.shipping import Packaging
from keelway.voyages.offerings import create_voyage, publish_voyage
from keelway.voyages.schemas import VoyageRequest

UNVERIFIED_TRADE = Trade("Newwake Pioneer", "GRPIR", "EGALY", 7_500, "18.00", "", "", 0, 20)


def seed_voyages(demo: Demo) -> None:
    for key, trade in (TRADES | {"unverified": UNVERIFIED_TRADE}).items():
        vessel = demo.vessels[trade.vessel_name]
        admin = demo.get_admin(vessel.org_id)
        terms = {
            "vessel_id": vessel.id,
            "capacity_t": trade.capacity_t,
            "rate_per_t": trade.rate_per_t,
            "deposit_pct": 5 if trade.capacity_t > 60_000 else 10,
            "laytime_terms": _build_laytime_terms(trade),
        }
        body = VoyageRequest.model_validate(trade.build_itinerary() | terms)
        with set_clock_back(trade.listing_age):
            voyage = demo.voyages[key] = create_voyage(admin, body)
            if admin.is_verified and key not in DRAFT_KEYS:
                publish_voyage(admin, voyage.id)


def _build_laytime_terms(trade: Trade) -> dict[str, object] | None:
    """Return customary terms for bulk and liquid cargo. Other cargo goes on liner terms."""
    demurrage_per_day = round(6_000 + trade.capacity_t // 5, -3)
    if trade.packaging == Packaging.LIQUID:
        allowance = {"allowedHours": 36, "turnTimeHours": 6}
        return {
            "demurragePerDay": demurrage_per_day + 8_000,
            "isReversible": True,
            "load": allowance,
            "discharge": allowance,
        }
    if trade.packaging != Packaging.BULK:
        return None
    rate_t_per_day = round(trade.capacity_t / 4.5, -3)
    commencement = {"turnTimeHours": 12, "unlessSoonerCommenced": True}
    return {
        "demurragePerDay": demurrage_per_day,
        "despatchPerDay": demurrage_per_day // 2,
        "load": {"rateTPerDay": rate_t_per_day} | commencement,
        "discharge": {"rateTPerDay": rate_t_per_day * 0.75} | commencement,
    }
