"""Development settings. Every outside system points at the local stand-in server."""

import json
import os
import sys
from pathlib import Path

from sqlalchemy import make_url

from leadlight.config import Settings, validate_database_url

SERVER_DIRECTORY = Path(__file__).parent.parent
ACCOUNTS = json.loads((SERVER_DIRECTORY.parent / "dev" / "accounts.json").read_text())

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/leadlight_dev")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
STAND_IN_PORT = int(os.environ.get("STAND_IN_PORT", "8001"))

API_URL = f"http://localhost:{os.environ.get('API_PORT', '8000')}"
PREVIEW_URL = f"http://localhost:{os.environ.get('PREVIEW_PORT', '5173')}"
STAND_IN_URL = f"http://127.0.0.1:{STAND_IN_PORT}"


def create_dev_settings(database_url: str = DATABASE_URL) -> Settings:
    try:
        validate_database_url(database_url)
    except ValueError as error:
        sys.exit(f"Error: DATABASE_URL {error}")
    database_name = str(make_url(database_url).database)
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=database_name,
        secret_key="development-only-secret-key-0000",
        encryption_key="development-only-encryption-key0",
        public_url=API_URL,
        media_directory=SERVER_DIRECTORY / "instance" / database_name / "media",
        passkey_rp_id=ACCOUNTS["passkey"]["rpId"],
        passkey_extra_origins=[ACCOUNTS["passkey"]["origin"], PREVIEW_URL],
        instagram_app_id="development-app-id",
        instagram_app_secret="development-app-secret",
        instagram_verify_token="development-verify-token",
        instagram_graph_url=f"{STAND_IN_URL}/instagram",
        instagram_oauth_url=f"{STAND_IN_URL}/instagram",
        instagram_authorize_url=f"{STAND_IN_URL}/instagram/oauth/authorize",
        mail_server="127.0.0.1",
        mail_sender="hello@example.com",
        vision_model_url=f"{STAND_IN_URL}/vision/v1",
        vision_model_name="stand-in",
    )
