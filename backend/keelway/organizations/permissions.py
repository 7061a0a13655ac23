"""The role table. The organization's type grants nothing."""

from enum import StrEnum


class Role(StrEnum):
    ADMIN = "admin"
    MANAGER = "manager"
    OPERATOR = "operator"
    VIEWER = "viewer"


class Permission(StrEnum):
    READ = "read"
    # Positions, SOF, stowage, tally, the IFS Plan, documents and completing a voyage.
    OPERATE = "operate"
    # Vessels, voyages, cargo orders, enquiries and bookings.
    TRADE = "trade"
    # Top-ups, deposits, freight statements and withdrawals.
    PAY = "pay"
    # Members, verification and organization settings.
    ADMINISTER = "administer"


ROLE_PERMISSIONS: dict[Role, tuple[Permission, ...]] = {
    Role.ADMIN: tuple(Permission),
    Role.MANAGER: (Permission.READ, Permission.OPERATE, Permission.TRADE, Permission.PAY),
    Role.OPERATOR: (Permission.READ, Permission.OPERATE),
    Role.VIEWER: (Permission.READ,),
}


def get_roles_with_permission(permission: Permission) -> list[Role]:
    return [role for role, permissions in ROLE_PERMISSIONS.items() if permission in permissions]
