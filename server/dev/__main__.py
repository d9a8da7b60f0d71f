"""Development commands: `python -m dev --help`."""

import json
import logging
import shutil

import click
import flask_migrate
import httpx
import psycopg
import redis
from sqlalchemy import select
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.database import create_database, drop_database
from dev.demo.seed import seed_demo_accounts
from dev.large.seed import LARGE_LEAD_COUNT, seed_generated_workspace
from dev.settings import ACCOUNTS, API_URL, DATABASE_URL, REDIS_URL, STAND_IN_PORT
from dev.simulate import simulate_events
from dev.stand_ins.server import create_stand_in_app
from dev.workspaces import create_credentials
from leadlight.accounts.models import User
from leadlight.config import get_settings
from leadlight.database import db

app = create_dev_app()


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    context.with_resource(app.app_context())


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--empty", is_flag=True, help="Add no demo data.")
def prepare_database(reset: bool, empty: bool) -> None:
    """Create, migrate and seed the database."""
    try:
        redis.Redis.from_url(REDIS_URL, socket_connect_timeout=5).ping()
    except (redis.RedisError, ValueError) as error:
        raise click.ClickException("Redis is unreachable. Start it or set REDIS_URL.") from error
    try:
        if reset:
            _delete_stored_data()
        create_database(DATABASE_URL)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        message = f"PostgreSQL is unreachable. Start it or set DATABASE_URL ({reason})"
        raise click.ClickException(message) from error
    flask_migrate.upgrade()
    if not empty:
        seed_demo_accounts()


@cli.command("drop")
def drop_stored_data() -> None:
    """Delete the database, its media and its Redis keys."""
    _delete_stored_data()


@cli.command("credentials")
@click.argument("workspace", type=click.Choice(["demo", "large"]), default="demo")
def print_credentials(workspace: str) -> None:
    """Print a session token and the webhook secrets as JSON."""
    click.echo(json.dumps(_open_workspace(workspace), indent=2))


@cli.command("simulate")
def post_simulated_events() -> None:
    """Post a signed comment, DM, sign-up and order to the running server."""
    try:
        for description in simulate_events(_open_workspace("demo")):
            click.echo(description)
    except httpx.ConnectError as error:
        raise click.ClickException(f"No server answers at {API_URL}. Run npm run dev.") from error


@cli.command("seed-large")
@click.pass_context
def seed_large_workspace(context: click.Context) -> None:
    """Add a workspace with 100,000 leads."""
    context.invoke(prepare_database)
    login = ACCOUNTS["users"]["largeOwner"]
    seed_generated_workspace(**login, lead_count=LARGE_LEAD_COUNT)
    click.echo(f"Sign in as {login['email']} with the password {ACCOUNTS['password']}")


@cli.command("stand-ins")
def serve_stand_ins() -> None:
    """Run the stand-ins for Instagram, the vision model and mail."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    make_server("127.0.0.1", STAND_IN_PORT, create_stand_in_app(app), threaded=True).serve_forever()


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI file."""
    click.echo(json.dumps(app.spec, indent=2, sort_keys=True))


def _open_workspace(workspace: str) -> dict[str, str | None]:
    login = ACCOUNTS["users"]["owner" if workspace == "demo" else "largeOwner"]
    owner = db.session.scalar(select(User).filter_by(email=login["email"]))
    if owner is None:
        command = "npm run dev" if workspace == "demo" else "npm run dev:seed-large"
        raise click.ClickException(f"The {workspace} workspace does not exist. Run {command}.")
    credentials = create_credentials(owner)
    db.session.commit()
    return credentials


def _delete_stored_data() -> None:
    settings = get_settings()
    drop_database(DATABASE_URL)
    shutil.rmtree(settings.media_directory.parent, ignore_errors=True)
    client = redis.Redis.from_url(REDIS_URL)
    for key in client.scan_iter(f"{settings.redis_key_prefix}:*"):
        client.delete(key)


cli()
