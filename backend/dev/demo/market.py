from dev.demo.context import Demo
from keelway.market.saved_searches import create_saved_search
from keelway.market.schemas import SavedSearchRequest

# Organization key, name, tab and filters.
SAVED_SEARCHES: list[tuple[str, str, str, dict[str, object]]] = [
    ("granaria", "Grain to Rotterdam", "vessels", {"dischargePort": "NLRTM", "packaging": "bulk"}),
    ("granaria", "Bulkers near Santos", "vessels", {"nearPort": "BRSSZ", "vesselType": "bulk"}),
    ("heron", "South American grain", "cargo", {"nearPort": "BRSSZ", "radiusNm": 2000}),
    ("heron", "Handysize lots", "cargo", {"packaging": "bulk", "maxQuantityT": 38_000}),
    ("selat", "Cargo near Singapore", "cargo", {"nearPort": "SGSIN", "radiusNm": 1000}),
    ("fairlead", "Tankers, best rate", "vessels", {"vesselType": "tanker", "sort": "rate"}),
]


def seed_saved_searches(demo: Demo) -> None:
    for org_key, name, tab, filters in SAVED_SEARCHES:
        body = SavedSearchRequest.model_validate({"name": name, "tab": tab, "filters": filters})
        create_saved_search(demo.admins[org_key], body)
