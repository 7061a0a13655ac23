"""The demo's fictional organizations and users."""

from dataclasses import dataclass

from keelway.organizations.models import OrganizationType
from keelway.organizations.permissions import Role


@dataclass(frozen=True)
class DemoOrganization:
    key: str
    name: str
    type: OrganizationType
    country: str
    admin_name: str
    is_verified: bool = True

    @property
    def admin_email(self) -> str:
        return f"{self.admin_name.split()[0].lower()}@{self.key}.example"


@dataclass(frozen=True)
class DemoLogin:
    email: str
    display_name: str
    description: str
    # Memberships other than being an organization's first admin, by organization key.
    roles: dict[str, Role]


DEMO_ORGANIZATIONS = [
    DemoOrganization("granaria", "Granaria Trading", OrganizationType.SHIPPER, "BR", "Ana Duarte"),
    DemoOrganization("ferrovale", "Ferrovale Minerals", OrganizationType.SHIPPER, "AU", "Tom Reid"),
    DemoOrganization("nusa", "Nusa Agri Export", OrganizationType.SHIPPER, "ID", "Dewi Lestari"),
    DemoOrganization("levant", "Levant Energy", OrganizationType.SHIPPER, "AE", "Omar Haddad"),
    DemoOrganization("heron", "Heron Bulk Lines", OrganizationType.OWNER, "GR", "Nikos Pappas"),
    DemoOrganization("meridian", "Meridian Ocean", OrganizationType.OWNER, "NO", "Ingrid Solberg"),
    DemoOrganization("corvo", "Corvo Tankers", OrganizationType.OWNER, "DK", "Mads Holm"),
    DemoOrganization("jadebay", "Jade Bay Shipping", OrganizationType.OWNER, "HK", "Mei Chan"),
    DemoOrganization("selat", "Selat Marine", OrganizationType.OPERATOR, "SG", "Farid Rahman"),
    DemoOrganization(
        "fairlead", "Fairlead Chartering", OrganizationType.BROKER, "GB", "Clara Voss"
    ),
    DemoOrganization(
        "newwake", "Newwake Shipping", OrganizationType.OWNER, "CY", "Leo Marin", is_verified=False
    ),
]

REVIEWER_EMAIL = "rita@keelway.example"

DEMO_LOGINS = [
    DemoLogin("ana@granaria.example", "Ana Duarte", "Shipper, admin", {}),
    DemoLogin("nikos@heron.example", "Nikos Pappas", "Owner, Heron Bulk Lines, admin", {}),
    DemoLogin("farid@selat.example", "Farid Rahman", "Operator, Selat Marine, admin", {}),
    DemoLogin(
        "clara@fairlead.example",
        "Clara Voss",
        "Broker, manager for three clients",
        {"granaria": Role.MANAGER, "heron": Role.MANAGER, "nusa": Role.MANAGER},
    ),
    DemoLogin(
        "ravi@selat.example", "Ravi Menon", "Aboard, operator role", {"selat": Role.OPERATOR}
    ),
    DemoLogin("vera@granaria.example", "Vera Lima", "Shipper, viewer", {"granaria": Role.VIEWER}),
    # A newcomer may book any carrier's listing, and needs its login to confirm the booking.
    DemoLogin("ingrid@meridian.example", "Ingrid Solberg", "Owner, Meridian Ocean, admin", {}),
    DemoLogin("mads@corvo.example", "Mads Holm", "Owner, Corvo Tankers, admin", {}),
    DemoLogin("mei@jadebay.example", "Mei Chan", "Owner, Jade Bay Shipping, admin", {}),
    DemoLogin("leo@newwake.example", "Leo Marin", "Owner, not verified", {}),
    DemoLogin(REVIEWER_EMAIL, "Rita Okafor", "Reviewer, on the web at /back-office", {}),
]
