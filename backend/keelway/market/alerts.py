"""Notifies the owners of saved searches that a new listing matches."""

from collections.abc import Sequence

from sqlalchemy import and_, bindparam, or_, select

from keelway.core.database import db
from keelway.core.i18n import _
from keelway.core.outbox import enqueue_message, register_outbox_handler
from keelway.core.status_events import EntityType
from keelway.market.filters import (
    Condition,
    build_condition,
    build_parameters,
    select_visible_listings,
)
from keelway.market.models import Listing, ListingKind, SavedSearch
from keelway.market.schemas import ListingCard, MarketFilters
from keelway.notifications.sending import NotificationContent, notify_user
from keelway.organizations.models import Membership, MembershipStatus

SEARCHES_PER_STATEMENT = 200
ENTITY_TYPES = {
    ListingKind.VOYAGE: EntityType.VOYAGE,
    ListingKind.VESSEL: EntityType.VESSEL,
    ListingKind.CARGO: EntityType.CARGO_ORDER,
}


def enqueue_alerts(listing_ids: list[str]) -> None:
    enqueue_message("market_alerts", {"listing_ids": listing_ids})


@register_outbox_handler("market_alerts")
def send_alerts(listing_ids: list[str]) -> None:
    """Send each user at most one alert for `listing_ids`, which share a source record."""
    visible_ids = db.session.scalars(
        select_visible_listings(Listing.id).where(Listing.id.in_(listing_ids))
    ).all()
    alerts: dict[str, tuple[SavedSearch, Listing]] = {}
    for listing in db.session.scalars(select(Listing).where(Listing.id.in_(visible_ids))).all():
        for search in _list_matching_searches(listing):
            alerts.setdefault(search.user_id, (search, listing))
    for search, listing in alerts.values():
        card = ListingCard.model_validate_json(listing.card)
        content = NotificationContent(
            kind="market.listing_matched",
            entity_type=ENTITY_TYPES[card.kind],
            entity_id=listing.source_id,
            title=_("New match for “{search}”", search=search.name),
            body=_("{title} is on the Market.", title=card.title),
        )
        notify_user(search.user_id, search.org_id, content)


def _list_matching_searches(listing: Listing) -> list[SavedSearch]:
    candidates = _list_candidate_searches(listing)
    matches: list[SavedSearch] = []
    for start in range(0, len(candidates), SEARCHES_PER_STATEMENT):
        batch = candidates[start : start + SEARCHES_PER_STATEMENT]
        tests = [_build_search_condition(search).label(None) for search in batch]
        results = db.session.execute(select(*tests).where(Listing.id == listing.id)).one()
        matches += [search for search, is_match in zip(batch, results, strict=True) if is_match]
    return matches


def _build_search_condition(search: SavedSearch) -> Condition:
    parameters = build_parameters(search.tab, MarketFilters(**search.filters))
    return build_condition(parameters, lambda name: bindparam(name, parameters[name], unique=True))


def _list_candidate_searches(listing: Listing) -> Sequence[SavedSearch]:
    return db.session.scalars(
        select(SavedSearch)
        .join(
            Membership,
            and_(
                Membership.user_id == SavedSearch.user_id, Membership.org_id == SavedSearch.org_id
            ),
        )
        .where(
            Membership.status == MembershipStatus.ACTIVE,
            SavedSearch.tab == listing.tab,
            SavedSearch.org_id != listing.org_id,
            or_(SavedSearch.load_port.is_(None), SavedSearch.load_port == listing.load_port),
        )
    ).all()
