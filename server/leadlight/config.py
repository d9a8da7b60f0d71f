"""Settings, read from the environment. `.env.example` describes each one."""

from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import AfterValidator, BeforeValidator, Field
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url


def _split_commas(value: str | list[str]) -> list[str]:
    if isinstance(value, list):
        return value
    return [item.strip() for item in value.split(",") if item.strip()]


CommaSeparated = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]
BaseUrl = Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "leadlight"
    secret_key: str = Field(min_length=32)
    encryption_key: str = Field(min_length=32)
    public_url: BaseUrl
    media_directory: Path
    trusted_proxy_count: int = 0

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

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
