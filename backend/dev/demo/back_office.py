"""A reviewer, items in the queues that other steps leave empty, and a few logged decisions."""

from datetime import timedelta
from decimal import Decimal

from dev.demo.context import Demo, set_clock_back
from dev.demo.documents import create_sample_document
from dev.demo.logins import REVIEWER_EMAIL, DemoOrganization
from dev.demo.organizations import create_demo_organization, create_demo_user
from dev.demo.wallet import fund_wallet
from keelway.back_office import decisions
from keelway.back_office.reviewers import grant_reviewer
from keelway.core.money import Currency
from keelway.documents.models import DocumentEntityType
from keelway.organizations.access import Actor
from keelway.organizations.memberships import add_member, find_membership
from keelway.organizations.models import MembershipStatus, OrganizationType
from keelway.organizations.permissions import Role
from keelway.verification.schemas import VerificationRequest
from keelway.verification.submissions import submit_verification
from keelway.wallet.models import PaymentMethod
from keelway.wallet.schemas import TopUpRequest
from keelway.wallet.top_ups import create_top_up

OWNER, SHIPPER = OrganizationType.OWNER, OrganizationType.SHIPPER
APPROVED = DemoOrganization("kestrel", "Kestrel Coasters", OWNER, "NL", "Sanne Visser", False)
REJECTED = DemoOrganization("delta", "Delta Fertilizers", SHIPPER, "EG", "Karim Fahmy", False)
PENDING = DemoOrganization("tern", "Tern Maritime", OWNER, "MT", "Elena Borg", False)
WITHOUT_ADMIN = DemoOrganization("pampa", "Pampa Granos", SHIPPER, "AR", "Mateo Ruiz")
WITHOUT_MEMBERS = DemoOrganization("skerry", "Skerry Salt", SHIPPER, "IE", "Niamh Doyle")


def seed_back_office(demo: Demo) -> None:
    reviewer_id = grant_reviewer(REVIEWER_EMAIL).id
    _seed_submissions(reviewer_id)
    _seed_organizations_without_admin()
    with set_clock_back(timedelta(days=2, hours=3)):
        decisions.confirm_transfer(reviewer_id, _request_top_up(demo.admins["levant"], 90_000))
    with set_clock_back(timedelta(hours=20)):
        _request_top_up(demo.admins["ferrovale"], 250_000)
    with set_clock_back(timedelta(hours=4, minutes=12)):
        _request_top_up(demo.admins["nusa"], 48_500)


def _seed_submissions(reviewer_id: str) -> None:
    with set_clock_back(timedelta(days=6, hours=2)):
        approved_id = _create_submission(APPROVED, "68204417")
        rejected_id = _create_submission(REJECTED, "CR 118342")
    with set_clock_back(timedelta(days=5, hours=6)):
        decisions.approve_verification(reviewer_id, approved_id)
        reason = "The register extract is more than a year old. Please add a current one."
        decisions.reject_verification(reviewer_id, rejected_id, reason)
    with set_clock_back(timedelta(days=1, hours=5)):
        _create_submission(PENDING, "C 90412")


def _create_submission(entry: DemoOrganization, registration_number: str) -> str:
    admin = create_demo_organization(entry)
    body = VerificationRequest(
        legal_name=f"{entry.name} Ltd", registration_number=registration_number
    )
    create_sample_document(
        admin,
        DocumentEntityType.ORGANIZATION,
        admin.org_id,
        "Company register extract",
        {"Company": body.legal_name, "Number": registration_number, "Director": entry.admin_name},
        tag="Company",
    )
    return submit_verification(admin, body).id


def _seed_organizations_without_admin() -> None:
    with set_clock_back(timedelta(days=90)):
        for entry in (WITHOUT_ADMIN, WITHOUT_MEMBERS):
            admin = create_demo_organization(entry)
            fund_wallet(admin, 18_400)
            membership = find_membership(admin.org_id, admin.user_id)
            assert membership, f"{entry.key} has no membership for its admin"
            membership.status = MembershipStatus.REMOVED
            if entry is WITHOUT_ADMIN:
                manager = create_demo_user("lucia@pampa.example", "Lucía Ferrer")
                add_member(admin.org_id, manager.id, Role.MANAGER)


def _request_top_up(admin: Actor, amount: int) -> str:
    body = TopUpRequest(
        amount=Decimal(amount), currency=Currency.USD, method=PaymentMethod.BANK_TRANSFER
    )
    return create_top_up(admin, body).id
