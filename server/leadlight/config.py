"""Settings, read from the environment. `.env.example` describes each one."""

import re
from contextlib import suppress
from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlsplit

from flask import current_app
from pydantic import AfterValidator, BeforeValidator, Field, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError


def _split_commas(value: str | list[str]) -> list[str]:
    if isinstance(value, list):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


def get_origin(url: str) -> str:
    parts = urlsplit(url)
    return f"{parts.scheme}://{parts.netloc}"


def validate_database_url(url: str) -> str:
    """The error omits `url`, which can hold a password."""
    with suppress(ArgumentError):
        if re.match(r"postgres(ql)?(\+psycopg)?://", url) and make_url(url).database:
            return url
    raise ValueError("must have the form postgresql://user:password@host:5432/database")


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]
BaseUrl = Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(validate_database_url)]
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "leadlight"
    secret_key: str = Field(min_length=32)
    encryption_key: str = Field(min_length=32)
    public_url: BaseUrl
    media_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    passkey_rp_id: str
    passkey_extra_origins: CommaSeparated = []
    apple_app_ids: CommaSeparated = []
    android_package_name: str = "com.leadlight.app"
    android_certificate_fingerprints: CommaSeparated = []

    instagram_app_id: str
    instagram_app_secret: str
    instagram_verify_token: str
    instagram_api_version: str = "v25.0"
    instagram_graph_url: BaseUrl = "https://graph.instagram.com"
    instagram_oauth_url: BaseUrl = "https://api.instagram.com"
    instagram_authorize_url: str = "https://www.instagram.com/oauth/authorize"

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = None
    mail_sender: str

    vision_model_url: BaseUrl | None = None
    vision_model_name: str | None = None
    vision_model_api_key: str | None = None

    @field_validator("public_url")
    @classmethod
    def require_secure_origin(cls, url: str) -> str:
        if not re.fullmatch(r"(https://[^/?#]+|http://localhost(:\d+)?)", url):
            raise ValueError("must be an https:// address without a path")
        return url.lower()

    @field_validator("passkey_rp_id")
    @classmethod
    def require_public_domain(cls, rp_id: str, info: ValidationInfo) -> str:
        public_url = info.data.get("public_url")
        if public_url and not f".{urlsplit(public_url).hostname}".endswith(f".{rp_id}"):
            raise ValueError("must be the host of PUBLIC_URL or a parent domain of it")
        return rp_id

    @field_validator("android_certificate_fingerprints")
    @classmethod
    def normalize_fingerprints(cls, fingerprints: list[str]) -> list[str]:
        digests = [fingerprint.replace(":", "") for fingerprint in fingerprints]
        if not all(re.fullmatch(r"[0-9A-Fa-f]{64}", digest) for digest in digests):
            raise ValueError("each fingerprint must be a SHA-256 digest in hexadecimal")
        return [bytes.fromhex(digest).hex(":").upper() for digest in digests]

    @property
    def uses_https(self) -> bool:
        return self.public_url.startswith("https://")

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
