from base64 import urlsafe_b64encode
from datetime import timedelta

import jwt
import pytest

from app.billing.app_store import AppStoreVerifier
from app.billing.reports import InvalidReceiptError
from tests.support.app_store import FakeAppStore
from tests.support.certificates import CertificateChain


@pytest.fixture
def verifier(settings, app_store):
    return AppStoreVerifier(settings, app_store.chain.root_fingerprint)


def test_reads_a_signed_transaction(verifier, app_store):
    transaction = app_store.sign_transaction(originalTransactionId="42", expiry_day=30)

    report = verifier.verify_transaction(transaction)

    assert (report.purchase_id, report.expires_at) == ("42", app_store.get_time(days=30))


def test_trusts_only_apples_root_by_default(settings, app_store):
    with pytest.raises(InvalidReceiptError, match="root certificate"):
        AppStoreVerifier(settings).verify_transaction(app_store.sign_transaction())


@pytest.mark.parametrize("copied_certificate_count", [1, 2, 3])
def test_rejects_a_forged_chain_with_copies_of_real_certificates(
    verifier, app_store, copied_certificate_count
):
    chain = CertificateChain()
    chain.x5c[-copied_certificate_count:] = app_store.chain.x5c[-copied_certificate_count:]

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(FakeAppStore(chain).sign_transaction())


@pytest.mark.parametrize("missing_oid", ["leaf_oid", "intermediate_oid"])
def test_rejects_a_trusted_chain_for_another_purpose(settings, missing_oid):
    chain = CertificateChain(**{missing_oid: None})
    verifier = AppStoreVerifier(settings, chain.root_fingerprint)

    with pytest.raises(InvalidReceiptError, match="ExtensionNotFound"):
        verifier.verify_transaction(FakeAppStore(chain).sign_transaction())


@pytest.mark.parametrize("x5c", [None, [], "abc", [1, 2, 3], ["é", "b", "c"], ["YQ=="] * 3])
def test_rejects_a_malformed_certificate_list(verifier, app_store, x5c):
    app_store.chain.x5c = x5c

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(app_store.sign_transaction())


@pytest.mark.parametrize("signed_date", [None, "today", 10**30, "0001-01-01T00:00:00+10:00"])
def test_rejects_a_malformed_signed_date(verifier, app_store, signed_date):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(app_store.sign_transaction(signedDate=signed_date))


def test_rejects_a_deeply_nested_header(verifier):
    header = urlsafe_b64encode(b"[" * 6000).decode()

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(f"{header}.e30.e30")


def test_rejects_an_edited_payload(verifier, app_store):
    header, _, signature = app_store.sign_transaction().split(".")
    _, edited_payload, _ = app_store.sign_transaction(expiry_day=9999).split(".")

    with pytest.raises(InvalidReceiptError, match="InvalidSignatureError"):
        verifier.verify_transaction(f"{header}.{edited_payload}.{signature}")


def test_rejects_an_unsigned_transaction(verifier, app_store):
    payload = jwt.decode(app_store.sign_transaction(), options={"verify_signature": False})
    transaction = jwt.encode(payload, None, "none", headers={"x5c": app_store.chain.x5c})

    with pytest.raises(InvalidReceiptError):
        verifier.verify_transaction(transaction)


def test_rejects_a_signature_made_after_the_certificate_expired(verifier, app_store):
    transaction = app_store.sign_transaction(signedDate=app_store.get_timestamp(days=200))

    with pytest.raises(InvalidReceiptError, match="VerificationError"):
        verifier.verify_transaction(transaction)


def test_accepts_a_receipt_whose_certificate_expired_later(verifier, app_store, advance_time):
    transaction = app_store.sign_transaction(expiry_day=365)
    advance_time(timedelta(days=200))

    assert verifier.verify_transaction(transaction).grants_access


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("bundleId", "another.app"),
        ("productId", "app.foxleaf.unknown"),
        ("environment", "Sandbox"),
        ("environment", "Xcode"),
    ],
)
def test_rejects_another_app_product_or_environment(verifier, app_store, field, value):
    with pytest.raises(InvalidReceiptError, match=f"{field} {value}"):
        verifier.verify_transaction(app_store.sign_transaction(**{field: value}))


def test_accepts_a_sandbox_purchase_when_configured(settings, app_store):
    settings.accept_sandbox_purchases = True
    verifier = AppStoreVerifier(settings, app_store.chain.root_fingerprint)

    report = verifier.verify_transaction(app_store.sign_transaction(environment="Sandbox"))

    assert report.grants_access
