"""Creating a workspace, with its choice of time zones and currencies."""

from functools import cache
from importlib.resources import files
from typing import Annotated

from babel.core import get_global
from babel.numbers import get_currency_name, get_territory_currencies
from pydantic import AfterValidator

from leadlight.accounts.models import User, Workspace
from leadlight.accounts.schemas import WorkspaceUpdate
from leadlight.database import db
from leadlight.pipeline.stages import create_system_stages


@cache
def get_time_zone_labels() -> dict[str, str]:
    """Return each country's zones. zone.tab omits legacy aliases, which PostgreSQL may lack."""
    lines = (files("tzdata") / "zoneinfo" / "zone.tab").read_text("utf-8").splitlines()
    names = sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))
    return {name: name.replace("_", " ").replace("/", " / ") for name in ["UTC", *names]}


@cache
def get_currency_labels() -> dict[str, str]:
    territories = get_global("territory_currencies")
    codes = {code for territory in territories for code in get_territory_currencies(territory)}
    return {code: f"{code} · {get_currency_name(code, locale='en')}" for code in sorted(codes)}


def _validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_labels():
        raise ValueError("must be one of the listed time zones")
    return time_zone


def _validate_currency(currency: str) -> str:
    if currency not in get_currency_labels():
        raise ValueError("must be one of the listed currencies")
    return currency


class WorkspaceCreation(WorkspaceUpdate):
    time_zone: Annotated[str, AfterValidator(_validate_time_zone)]
    currency: Annotated[str, AfterValidator(_validate_currency)]


def create_workspace(owner: User, creation: WorkspaceCreation) -> None:
    """Does nothing if a concurrent submission has already given `owner` a workspace."""
    db.session.refresh(owner, with_for_update=True)
    if owner.workspace_id is None:
        workspace = Workspace(**creation.model_dump())
        db.session.add(workspace)
        db.session.flush()
        create_system_stages(workspace.id)
        owner.workspace_id = workspace.id
    db.session.commit()
