"""Who may see a voyage. Enquiries and bookings register their parties here."""

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import load_only

from keelway.core.database import db, execute_statement, fetch_row, get_entity, lock_entity
from keelway.core.errors import NotFoundError
from keelway.core.sockets import enqueue_socket_disconnect, get_follower_room
from keelway.organizations.access import Actor
from keelway.voyages.models import Voyage, VoyageParty

_INSERT_PARTY = insert(VoyageParty)
_ADD_PARTY_STATEMENT = _INSERT_PARTY.on_duplicate_key_update(org_id=VoyageParty.org_id)
_SET_FOLLOWING_STATEMENT = _INSERT_PARTY.on_duplicate_key_update(
    is_following=_INSERT_PARTY.inserted.is_following
)
_FOLLOWERS_STATEMENT = select(VoyageParty.org_id).filter_by(
    voyage_id=bindparam("voyage_id"), is_following=True
)
_VESSEL_ID_STATEMENT = select(Voyage.vessel_id).filter_by(
    id=bindparam("voyage_id"), org_id=bindparam("org_id")
)
_FOLLOWED_CARRIER_STATEMENT = (
    select(Voyage.org_id)
    .join(VoyageParty)
    .where(
        Voyage.id == bindparam("voyage_id"),
        VoyageParty.org_id == bindparam("org_id"),
        VoyageParty.is_following,
    )
)
# The operations need no other column. One that is read later costs a statement.
_FOLLOWED_VOYAGE_STATEMENT = _FOLLOWED_CARRIER_STATEMENT.with_only_columns(Voyage).options(
    load_only(
        Voyage.org_id,
        Voyage.vessel_id,
        Voyage.status,
        Voyage.load_port,
        Voyage.discharge_port,
        Voyage.currency,
        Voyage.sailed_at,
        Voyage.completed_at,
    )
)


def add_voyage_party(voyage_id: str, org_id: str) -> None:
    """Let `org_id` see the voyage from now on. An existing party is left unchanged."""
    execute_statement(_ADD_PARTY_STATEMENT, voyage_id=voyage_id, org_id=org_id, is_following=False)


def set_voyage_following(voyage_id: str, org_id: str, is_following: bool) -> None:
    """Make `org_id` a party, and set whether it sees the voyage's operations."""
    execute_statement(
        _SET_FOLLOWING_STATEMENT, voyage_id=voyage_id, org_id=org_id, is_following=is_following
    )
    if not is_following:
        enqueue_socket_disconnect(get_follower_room(voyage_id, org_id))


def list_following_org_ids(voyage_id: str) -> list[str]:
    """Return the carrier and the shippers that have cargo on the voyage."""
    return list(execute_statement(_FOLLOWERS_STATEMENT, voyage_id=voyage_id).scalars())


def get_own_voyage(actor: Actor, voyage_id: str) -> Voyage:
    voyage = get_entity(Voyage, voyage_id)
    if voyage.org_id != actor.org_id:
        raise NotFoundError
    return voyage


def get_own_vessel_id(actor: Actor, voyage_id: str) -> str:
    """Return the vessel of the actor's voyage, whose lock precedes that of the voyage."""
    result = execute_statement(_VESSEL_ID_STATEMENT, voyage_id=voyage_id, org_id=actor.org_id)
    vessel_id: str | None = result.scalar()
    if vessel_id is None:
        raise NotFoundError
    return vessel_id


def lock_own_voyage(actor: Actor, voyage_id: str) -> Voyage:
    voyage = lock_entity(Voyage, voyage_id)
    if voyage.org_id != actor.org_id:
        raise NotFoundError
    return voyage


def get_followed_voyage(actor: Actor, voyage_id: str) -> Voyage:
    """Return a voyage whose operations `actor` may see, or raise a 404."""
    parameters = {"voyage_id": voyage_id, "org_id": actor.org_id}
    voyage = db.session.scalar(_FOLLOWED_VOYAGE_STATEMENT, parameters)
    if voyage is None:
        raise NotFoundError
    return voyage


def get_followed_carrier_id(actor: Actor, voyage_id: str) -> str:
    """Like `get_followed_voyage`, but return only the voyage's `org_id`."""
    carrier_id: str = fetch_row(
        _FOLLOWED_CARRIER_STATEMENT, voyage_id=voyage_id, org_id=actor.org_id
    )[0]
    return carrier_id


def get_visible_voyage(actor: Actor, voyage_id: str) -> Voyage:
    """Return a voyage that is on the Market or has `actor` as a party, or raise a 404."""
    voyage = get_entity(Voyage, voyage_id)
    if not voyage.is_on_market and db.session.get(VoyageParty, (voyage_id, actor.org_id)) is None:
        raise NotFoundError
    return voyage
