"""Generates certificate chains with the structure of the App Store's."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from app.clock import get_current_time

CERTIFICATE_VALIDITY = timedelta(days=100)
CA_KEY_USAGE = x509.KeyUsage(
    key_cert_sign=True,
    crl_sign=True,
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    encipher_only=False,
    decipher_only=False,
)


class CertifiedKey:
    def __init__(self, common_name, issuer=None, marker_oid=None, is_ca=True):
        self.name = x509.Name.from_rfc4514_string(f"CN={common_name}")
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        issuer = issuer or self
        now = get_current_time()
        builder = x509.CertificateBuilder(
            issuer_name=issuer.name,
            subject_name=self.name,
            public_key=self.private_key.public_key(),
            serial_number=x509.random_serial_number(),
            not_valid_before=now - CERTIFICATE_VALIDITY,
            not_valid_after=now + CERTIFICATE_VALIDITY,
        ).add_extension(x509.BasicConstraints(is_ca, None), critical=True)
        if is_ca:
            builder = builder.add_extension(CA_KEY_USAGE, critical=True)
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        self.certificate = builder.sign(issuer.private_key, SHA256())


class CertificateChain:
    def __init__(
        self, leaf_oid="1.2.840.113635.100.6.11.1", intermediate_oid="1.2.840.113635.100.6.2.1"
    ):
        root = CertifiedKey("Test Root")
        intermediate = CertifiedKey("Test Intermediate", root, intermediate_oid)
        leaf = CertifiedKey("Test Leaf", intermediate, leaf_oid, is_ca=False)
        self.signing_key = leaf.private_key
        self.root_fingerprint = root.certificate.fingerprint(SHA256()).hex()
        self.x5c = [
            b64encode(key.certificate.public_bytes(Encoding.DER)).decode()
            for key in (leaf, intermediate, root)
        ]

    def sign_payload(self, payload):
        key = jwt.Key.load(self.signing_key, "ES256")
        return jwt.encode(payload, key, headers={"x5c": self.x5c})
