"""Options and credentials have the JSON shapes of the WebAuthn specification."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from keelway.core.pagination import Page
from keelway.core.schemas import Name, RequestModel, ResponseModel

Base64Url = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$", max_length=20_000)]


class PasskeyRelyingParty(ResponseModel):
    id: str
    name: str


class PasskeyUser(ResponseModel):
    id: str
    name: str
    display_name: str


class PasskeyAlgorithm(ResponseModel):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptor(ResponseModel):
    type: Literal["public-key"]
    id: str


class PasskeyAuthenticatorSelection(ResponseModel):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(ResponseModel):
    challenge: str
    timeout: int
    rp: PasskeyRelyingParty
    user: PasskeyUser
    pub_key_cred_params: list[PasskeyAlgorithm]
    exclude_credentials: list[PasskeyDescriptor]
    authenticator_selection: PasskeyAuthenticatorSelection
    attestation: Literal["none"]


class PasskeySignInOptions(ResponseModel):
    challenge: str
    timeout: int
    rp_id: str
    user_verification: Literal["required"]


class PasskeyAttestation(RequestModel):
    client_data_json: Base64Url = Field(alias="clientDataJSON")
    attestation_object: Base64Url


class PasskeyAssertion(RequestModel):
    client_data_json: Base64Url = Field(alias="clientDataJSON")
    authenticator_data: Base64Url
    signature: Base64Url
    user_handle: Base64Url | None = None


class PasskeyRequest(RequestModel):
    id: Base64Url
    response: PasskeyAttestation
    device_name: Name | None = None


class PasskeySessionRequest(RequestModel):
    id: Base64Url
    response: PasskeyAssertion
    device_name: Name | None = None


class PasskeyResponse(ResponseModel):
    id: str
    device_name: str | None
    created_at: datetime
    last_used_at: datetime | None


class PasskeyPage(Page[PasskeyResponse]):
    pass
