"""A software WebAuthn authenticator that holds one ES256 credential."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL = 0x01, 0x04, 0x40
IOS_ORIGIN = "https://keelway.example"


class Authenticator:
    """Its signature counter stays 0, like that of a synced passkey."""

    def __init__(self):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(32)

    def create_credential(self, options):
        point = self.key.public_key().public_numbers()
        public_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        data = (
            build_header(options["rp"]["id"], USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL)
            + bytes(16)
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(public_key)
        )
        return self.build_body(
            clientDataJSON=build_client_data("webauthn.create", options, IOS_ORIGIN),
            attestationObject=encode_cbor({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def sign_challenge(self, options, origin=IOS_ORIGIN, flags=USER_PRESENT | USER_VERIFIED):
        client_data = build_client_data("webauthn.get", options, origin)
        data = build_header(options["rpId"], flags)
        signature = self.key.sign(data + sha256(client_data).digest(), ec.ECDSA(hashes.SHA256()))
        return self.build_body(
            clientDataJSON=client_data, authenticatorData=data, signature=signature
        )

    def build_body(self, **response):
        return {
            "id": bytes_to_base64url(self.credential_id),
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
            "deviceName": "Pixel 9",
        }


def build_header(relying_party_id, flags):
    return sha256(relying_party_id.encode()).digest() + bytes([flags]) + bytes(4)


def build_client_data(ceremony, options, origin):
    client_data = {"type": ceremony, "challenge": options["challenge"], "origin": origin}
    return json.dumps(client_data).encode()
