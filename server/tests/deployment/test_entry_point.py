import json
import re
import subprocess
import sys

import pytest
from dotenv import dotenv_values
from pydantic import ValidationError

from dev.settings import SERVER_DIRECTORY, create_dev_settings
from leadlight.config import Settings

REQUIRED_NAMES = [name for name, field in Settings.model_fields.items() if field.is_required()]

INSPECT_PRODUCTION_APP = """
import json, sys
from flask import request
from leadlight.wsgi import app

app.add_url_rule("/address", "get_address", lambda: request.remote_addr)
client = app.test_client()
print(json.dumps({
    "dev_modules": [name for name in sys.modules if name.partition(".")[0] in ("dev", "tests")],
    "dev_status": client.get("/dev/console").status_code,
    "cookie": client.get("/console/reset-password").headers["Set-Cookie"],
    "address": client.get("/address", headers={"X-Forwarded-For": "10.0.0.1, 192.0.2.7"}).text,
}))
"""


def run_python(source, environment, working_directory):
    return subprocess.run(
        [sys.executable, "-c", source],
        env={"PYTHONPATH": str(SERVER_DIRECTORY), **environment},
        cwd=working_directory,
        capture_output=True,
        text=True,
    )


@pytest.fixture(scope="module")
def production_report(tmp_path_factory):
    settings = create_dev_settings()
    environment = {name.upper(): str(getattr(settings, name)) for name in REQUIRED_NAMES}
    environment |= {"PUBLIC_URL": "https://localhost", "TRUSTED_PROXY_COUNT": "1"}
    result = run_python(INSPECT_PRODUCTION_APP, environment, tmp_path_factory.mktemp("production"))
    return json.loads(result.stdout)


def test_production_loads_nothing_from_dev(production_report):
    assert (production_report["dev_modules"], production_report["dev_status"]) == ([], 404)


def test_production_cookie_is_secure(production_report):
    assert "; Secure;" in production_report["cookie"]


def test_only_the_address_from_the_trusted_proxy_counts(production_report):
    assert production_report["address"] == "192.0.2.7"


def test_production_exits_and_names_each_missing_setting(tmp_path):
    result = run_python("import leadlight.worker", {"SECRET_KEY": "too-short"}, tmp_path)

    assert result.returncode != 0
    assert all(f"  {name.upper()} is " in result.stderr for name in REQUIRED_NAMES)
    assert "too-short" not in result.stderr


@pytest.mark.parametrize("module", ["leadlight.worker", "dev.__main__"])
def test_malformed_database_url_is_named_and_not_quoted(tmp_path, module):
    url = "postgresql://maya:rye-secret@localhost:port/leadlight"

    result = run_python(f"import {module}", {"DATABASE_URL": url}, tmp_path)

    assert re.search("DATABASE_URL .*must have the form", result.stderr)
    assert "rye-secret" not in result.stderr


def test_example_file_lists_every_setting_and_no_secret():
    example = dotenv_values(SERVER_DIRECTORY / ".env.example")

    assert set(example) == {name.upper() for name in Settings.model_fields}
    assert (example["SECRET_KEY"], example["ENCRYPTION_KEY"]) == ("", "")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("public_url", "http://crm.example.com"),
        ("public_url", "https://example.com/crm"),
        ("passkey_rp_id", "host"),
        ("database_url", "sqlite:///leadlight.db"),
        ("android_certificate_fingerprints", "AB:CD"),
    ],
)
def test_invalid_setting_is_named(name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**create_dev_settings().model_dump() | {name: value})
