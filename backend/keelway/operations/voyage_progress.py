"""Moves a voyage, its bookings and its cargo orders together."""

from datetime import datetime

from keelway.bookings.voyage_progress import apply_voyage_completion, apply_voyage_sailing
from keelway.organizations.access import Actor
from keelway.settlement.issuing import issue_statements
from keelway.tally.alerts import send_tally_alerts
from keelway.voyages.access import lock_own_voyage
from keelway.voyages.lifecycle import mark_voyage_completed, mark_voyage_sailed
from keelway.voyages.models import Voyage


def record_departure(actor: Actor, voyage: Voyage, sailed_at: datetime) -> None:
    """Start a locked voyage. If it has started, only correct its sailing time."""
    if voyage.sailed_at:
        voyage.sailed_at = sailed_at
    else:
        start_voyage(actor, voyage, sailed_at)


def start_voyage(actor: Actor, voyage: Voyage, sailed_at: datetime) -> None:
    mark_voyage_sailed(voyage, sailed_at, actor.user_id)
    apply_voyage_sailing(voyage, actor.user_id)


def complete_voyage(actor: Actor, voyage_id: str) -> None:
    voyage = lock_own_voyage(actor, voyage_id)
    mark_voyage_completed(voyage, actor.user_id)
    issue_statements(voyage.id, apply_voyage_completion(voyage, actor.user_id), actor.user_id)
    send_tally_alerts(voyage)
