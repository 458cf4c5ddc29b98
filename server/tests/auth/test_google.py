import pytest

from tests.support.database import dump_database


@pytest.mark.parametrize("claims", [{"iss": "accounts.google.com"}, {"aud": "ios-client-id"}])
async def test_accepts_the_alternative_issuer_and_audience(client, google, claims):
    assert (await google.sign_in(client, google.sign_token(**claims))).status_code == 200


async def test_takes_the_display_name_from_the_token(client, google):
    response = await google.sign_in(client, google.sign_token(name="Test Reader"))

    assert response.json()["account"]["displayName"] == "Test Reader"


async def test_does_not_store_the_email_claim(client, services, google):
    (await google.sign_in(client, google.sign_token(email="me@example.com"))).raise_for_status()

    assert "me@example.com" not in await dump_database(services)
