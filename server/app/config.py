"""Settings, read from environment variables of the same name in upper case."""

from functools import partial
from typing import Annotated, Literal, Self, TypeVar

from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import AfterValidator, Field, NameEmail, SecretStr, ValidationError, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

APPLICATION_ID = "app.foxleaf"
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; use `openssl rand -hex 32`"
        )
    return secret


def validate_private_key(key_class: type, secret: SecretStr) -> SecretStr:
    # Google's JSON key file and single-line environment files escape the line breaks.
    pem = secret.get_secret_value().replace("\\n", "\n")
    try:
        private_key = load_pem_private_key(pem.encode(), password=None)
    except (TypeError, ValueError) as error:
        raise ValueError("must be an unencrypted private key in PEM format") from error
    if not isinstance(private_key, key_class):
        raise ValueError(f"must be an {key_class.__name__}, got {type(private_key).__name__}")
    return SecretStr(pem)


NonEmptyString = Annotated[str, Field(min_length=1)]
Port = Annotated[int, Field(ge=1, le=65535)]
PostgresUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
EllipticCurvePem = Annotated[
    SecretStr, AfterValidator(partial(validate_private_key, ec.EllipticCurvePrivateKey))
]
RsaPem = Annotated[SecretStr, AfterValidator(partial(validate_private_key, rsa.RSAPrivateKey))]
RandomSecret = Annotated[SecretStr, AfterValidator(validate_secret)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresUrl


class CoreSettings(DatabaseSettings):
    """Settings that do not belong to an external service."""

    server_port: Port = 8000
    database_pool_size: int = Field(default=10, ge=1)
    session_secret: RandomSecret
    data_secret: RandomSecret
    client_requests_per_hour: int = Field(default=60, ge=1)
    cover_host_url: str | None = Field(default=None, pattern=r"^https://[^\s?#]+$")


class SmtpSettings(BaseSettings):
    smtp_host: NonEmptyString
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: NameEmail

    @model_validator(mode="after")
    def validate_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        if self.smtp_password and self.smtp_security == "none":
            raise ValueError("SMTP_PASSWORD requires SMTP_SECURITY to be starttls or tls")
        return self


class ProductionSettings(SmtpSettings, CoreSettings):
    server_host: NonEmptyString = "127.0.0.1"
    redis_url: str = Field(pattern=r"^(rediss?|unix)://", repr=False)
    job_queue_name: NonEmptyString = "foxleaf"
    apple_team_id: NonEmptyString
    apple_key_id: NonEmptyString
    apple_private_key: EllipticCurvePem
    apple_services_id: NonEmptyString
    apple_redirect_uri: str = Field(pattern=r"^https://")
    google_web_client_id: NonEmptyString
    google_ios_client_id: NonEmptyString
    play_service_account_email: NonEmptyString
    play_private_key: RsaPem
    accept_sandbox_purchases: bool = False


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [
            ": ".join([*(str(name).upper() for name in detail["loc"]), detail["msg"]])
            for detail in error.errors()
        ]
        raise SystemExit("\n  ".join(["Invalid environment variables:", *lines])) from None
