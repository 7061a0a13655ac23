import json
from datetime import timedelta
from functools import lru_cache

from sqlalchemy import and_, bindparam, func, or_, select
from sqlalchemy.orm import aliased

from keelway.core.clock import get_today
from keelway.core.columns import TODAY
from keelway.core.database import fetch_rows
from keelway.core.pagination import PagedStatement
from keelway.market.filters import (
    ListingRow,
    Parameters,
    build_condition,
    build_parameters,
    select_visible_listings,
    split_search_text,
)
from keelway.market.models import MAX_WORD_LENGTH, Listing, ListingWord, MarketTab
from keelway.market.schemas import MarketQuery, MarketSort
from keelway.organizations.models import Organization

SORT_KEYS = {
    MarketSort.LAYCAN: ("sort_date", "end_date", "id"),
    MarketSort.RATE: ("sort_rate", "id"),
    MarketSort.NEWEST: ("sort_recency", "id"),
}
# A word with this many listings is found sooner by a scan in sort order.
COMMON_WORD_LISTING_COUNT = 1000
MAX_SKIPPED_DAY_COUNT = 180

_HAS_WORD = and_(ListingWord.tab == bindparam("tab"), ListingWord.word.like(bindparam("word")))
_WORD_COUNT_STATEMENT = select(func.count()).select_from(
    select(ListingWord.tab).where(_HAS_WORD).limit(COMMON_WORD_LISTING_COUNT).subquery()
)
# Always true. Naming each start date lets MySQL seek past its listings that end too early.
_HAS_ANY_START_DATE = or_(
    Listing.sort_date < TODAY,
    Listing.sort_date.in_(bindparam("skipped_dates")),
    Listing.sort_date > bindparam("last_skipped_date"),
)


def search_listings(tab: MarketTab, query: MarketQuery) -> str:
    """Return a ListingPage as JSON. The cards were validated when they were stored."""
    parameters = build_parameters(tab, query)
    if not (query.load_port or query.discharge_port or query.vessel_id):
        parameters |= _find_rare_word(tab, query) or _build_skipped_dates(query)
    statement = _build_statement(tuple(parameters), query.sort)
    rows, next_cursor = statement.fetch_page(query, **parameters)
    items = ",".join(encode_listing(row[0], row[1]) for row in rows)
    return f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}'


def encode_listing(card: str, organization_name: str) -> str:
    """Extend the JSON object `card` to a ListingResponse. A visible listing's owner is verified."""
    name = json.dumps(organization_name)
    return f'{card.removesuffix("}")},"organizationName":{name},"isVerified":true}}'


def _find_rare_word(tab: MarketTab, query: MarketQuery) -> Parameters:
    """Return the parameter for the longest word of `query`, if few listings have that word."""
    words = [word for word in split_search_text(query.text) if word.isascii()]
    if not words:
        return {}
    pattern = f"{max(words, key=len)[:MAX_WORD_LENGTH]}%"
    [(listing_count,)] = fetch_rows(_WORD_COUNT_STATEMENT, tab=tab, word=pattern)
    return {"word": pattern} if listing_count < COMMON_WORD_LISTING_COUNT else {}


def _build_skipped_dates(query: MarketQuery) -> Parameters:
    """Return the start dates before `date_from`, if the search scans in laycan order."""
    today = get_today()
    is_laycan_scan = query.sort == MarketSort.LAYCAN and not query.near_port
    if not is_laycan_scan or not query.date_from or query.date_from <= today:
        return {}
    day_count = min((query.date_from - today).days, MAX_SKIPPED_DAY_COUNT)
    dates = [today + timedelta(days=offset) for offset in range(day_count)]
    return {"today": today, "skipped_dates": dates, "last_skipped_date": dates[-1]}


@lru_cache(maxsize=1024)
def _build_statement(parameter_names: tuple[str, ...], sort: MarketSort) -> PagedStatement:
    source, conditions = Listing, [build_condition(parameter_names)]
    if "skipped_dates" in parameter_names:
        conditions.append(_HAS_ANY_START_DATE)
    if "word" in parameter_names:
        keys = dict.fromkeys((*SORT_KEYS[sort], "end_date"))
        matches = (
            select(*(getattr(Listing, key) for key in keys))
            .prefix_with("STRAIGHT_JOIN")
            .distinct()
            .join_from(ListingWord, Listing)
            .where(_HAS_WORD, *conditions)
        )
        source, conditions = aliased(Listing, matches.subquery()), []
    statement = select_visible_listings(ListingRow.card, Organization.name, source=source)
    sort_columns = [getattr(source, key) for key in SORT_KEYS[sort]]
    return PagedStatement(statement.where(*conditions), *sort_columns, is_descending=False)
