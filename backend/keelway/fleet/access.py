"""Who may see a vessel that is not on the Market. Enquiries register their parties here."""

from sqlalchemy.dialects.mysql import insert

from keelway.core.database import db, execute_statement
from keelway.fleet.models import VesselParty

_ADD_PARTY_STATEMENT = insert(VesselParty).on_duplicate_key_update(org_id=VesselParty.org_id)


def add_vessel_party(vessel_id: str, org_id: str) -> None:
    """Let `org_id` see the vessel from now on. An existing party is left unchanged."""
    execute_statement(_ADD_PARTY_STATEMENT, vessel_id=vessel_id, org_id=org_id)


def is_vessel_party(vessel_id: str, org_id: str) -> bool:
    return db.session.get(VesselParty, (vessel_id, org_id)) is not None
