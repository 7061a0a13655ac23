"""Creates the demo data through the services, with dates relative to today."""

from collections.abc import Callable

from sqlalchemy import delete

from dev.demo.back_office import seed_back_office
from dev.demo.bookings import seed_bookings
from dev.demo.cargo import seed_cargo_orders
from dev.demo.cargo_work import seed_cargo_work
from dev.demo.context import Demo
from dev.demo.documents import seed_documents
from dev.demo.enquiries import seed_enquiries
from dev.demo.fleet import seed_fleet
from dev.demo.logins import DEMO_LOGINS
from dev.demo.market import seed_saved_searches
from dev.demo.members import seed_invitations
from dev.demo.operations import complete_arrived_voyages, seed_port_calls
from dev.demo.organizations import seed_organizations
from dev.demo.planning import seed_plans
from dev.demo.settlement import seed_settlements
from dev.demo.tracking import seed_tracks
from dev.demo.voyages import seed_voyages
from dev.demo.wallet import seed_wallets
from keelway.accounts.users import find_user_by_email
from keelway.core.database import db
from keelway.core.outbox import OutboxMessage

STEPS: list[Callable[[Demo], None]] = [
    seed_organizations,
    seed_invitations,
    seed_wallets,
    seed_fleet,
    seed_voyages,
    seed_cargo_orders,
    seed_port_calls,
    seed_plans,
    seed_cargo_work,
    seed_tracks,
    complete_arrived_voyages,
    seed_settlements,
    seed_bookings,
    seed_enquiries,
    seed_documents,
    seed_saved_searches,
    seed_back_office,
]


def seed_demo_data() -> None:
    """Seed once, in one transaction, without delivering mail or events."""
    if find_user_by_email(DEMO_LOGINS[0].email):
        return
    demo = Demo()
    for seed_step in STEPS:
        seed_step(demo)
    db.session.execute(delete(OutboxMessage))
    db.session.commit()
