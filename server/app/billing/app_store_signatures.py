"""Verifies the JWS format that the App Store uses for transactions and notifications."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import AwareDatetime, BaseModel

from app.billing.reports import InvalidReceiptError
from app.camel_model import CamelModel

# SHA-256 of the certificate "Apple Root CA - G3".
APPLE_ROOT_FINGERPRINT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    OverflowError,
    ValueError,
    VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedHeader(BaseModel):
    x5c: tuple[str, str, str]


class SignedPayload(CamelModel):
    signed_date: AwareDatetime


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def decode_signed_payload(
    jws: str, payload_class: type[PayloadT], root_fingerprint: str
) -> PayloadT:
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        header = SignedHeader.model_validate(unverified["header"])
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        signing_key = verify_certificate_chain(header, root_fingerprint, signed_at)
        return payload_class.model_validate(jwt.decode(jws, signing_key))
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"The JWS was rejected with {type(error).__name__}") from error


def verify_certificate_chain(
    header: SignedHeader, root_fingerprint: str, signed_at: datetime
) -> jwt.Key:
    """Return the leaf's key. A receipt outlives its leaf, so validity is checked at `signed_at`."""
    leaf, intermediate, root = (
        x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c
    )
    if root.fingerprint(SHA256()).hex() != root_fingerprint:
        raise InvalidReceiptError("x5c does not end in Apple's root certificate")

    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    chain = verifier.verify(leaf, [intermediate]).chain
    # The same root also certifies keys that developers hold. Those lack these extensions.
    chain[0].extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    chain[1].extensions.get_extension_for_oid(APPLE_INTERMEDIATE_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("The leaf certificate in x5c has no elliptic curve key")
    return jwt.Key.load(public_key, "ES256")
