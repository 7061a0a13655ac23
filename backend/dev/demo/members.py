from dev.demo.context import Demo
from keelway.members.invitations import create_invitation
from keelway.members.schemas import InvitationRequest
from keelway.organizations.permissions import Role

PENDING_INVITATIONS = {
    "granaria": InvitationRequest(email="beatriz@granaria.example", role=Role.MANAGER),
    "heron": InvitationRequest(email="dimitra@heron.example", role=Role.OPERATOR),
}


def seed_invitations(demo: Demo) -> None:
    for key, invitation in PENDING_INVITATIONS.items():
        create_invitation(demo.admins[key], invitation)
