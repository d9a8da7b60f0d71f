"""Builds the application from the environment and `.env`, with the real outside systems."""

import sys

from apiflask import APIFlask
from gunicorn.arbiter import Arbiter
from pydantic import ValidationError
from pydantic_core import ErrorDetails

from leadlight.app import create_app
from leadlight.config import Settings
from leadlight.integrations.container import create_integrations
from leadlight.integrations.smtp import SmtpMailer
from leadlight.logs import configure_json_logging

_PROBLEMS_BY_ERROR_TYPE = {"missing": "is not set", "extra_forbidden": "is not a known setting"}


def create_production_app() -> APIFlask:
    settings = load_settings()
    configure_json_logging(settings.log_level)
    return create_app(settings, create_integrations(settings, SmtpMailer()))


def load_settings() -> Settings:
    """Exit with a message that names each missing or invalid setting."""
    try:
        return Settings(_env_file=".env")
    except ValidationError as error:
        problems = "".join(f"  {_describe_problem(details)}\n" for details in error.errors())
        sys.stderr.write(f"Leadlight cannot start. See .env.example.\n{problems}")
        # With any other status, gunicorn would restart the worker forever.
        sys.exit(Arbiter.APP_LOAD_ERROR)


def _describe_problem(details: ErrorDetails) -> str:
    reason = details["msg"].removeprefix("Value error, ")
    problem = _PROBLEMS_BY_ERROR_TYPE.get(details["type"], f"is invalid: {reason}")
    return f"{str(details['loc'][0]).upper()} {problem}"
