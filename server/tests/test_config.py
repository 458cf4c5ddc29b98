import pytest

from app.config import ProductionSettings, load_settings

pytestmark = pytest.mark.usefixtures("environment")


@pytest.mark.parametrize(
    "name",
    ["DATABASE_URL", "SESSION_SECRET", "DATA_SECRET", "APPLE_PRIVATE_KEY", "PLAY_PRIVATE_KEY"],
)
def test_names_a_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings(ProductionSettings)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", "changethis"),
        ("DATA_SECRET", "changethis" * 4),
        ("APPLE_PRIVATE_KEY", "not-a-key"),
        ("DATABASE_URL", "mysql://user:password@localhost/foxleaf"),
        ("SMTP_SECURITY", "optional"),
        ("SERVER_PORT", "70000"),
    ],
)
def test_names_an_invalid_variable_without_printing_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(ProductionSettings)

    assert value not in str(exit_info.value)


def test_rejects_a_private_key_of_the_wrong_type(monkeypatch, environment):
    monkeypatch.setenv("APPLE_PRIVATE_KEY", environment["PLAY_PRIVATE_KEY"])

    with pytest.raises(SystemExit, match="APPLE_PRIVATE_KEY"):
        load_settings(ProductionSettings)


def test_accepts_a_private_key_with_escaped_line_breaks(monkeypatch, environment):
    pem = environment["PLAY_PRIVATE_KEY"]
    monkeypatch.setenv("PLAY_PRIVATE_KEY", pem.replace("\n", "\\n"))

    assert load_settings(ProductionSettings).play_private_key.get_secret_value() == pem


def test_rejects_an_smtp_username_without_a_password(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "user")

    with pytest.raises(SystemExit, match="must be set together"):
        load_settings(ProductionSettings)


def test_rejects_an_smtp_password_without_tls(monkeypatch):
    monkeypatch.setenv("SMTP_USERNAME", "user")
    monkeypatch.setenv("SMTP_PASSWORD", "password")
    monkeypatch.setenv("SMTP_SECURITY", "none")

    with pytest.raises(SystemExit, match="SMTP_PASSWORD requires SMTP_SECURITY"):
        load_settings(ProductionSettings)
