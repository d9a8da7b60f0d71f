"""Keyset paging and `since` catch-up for list endpoints."""

import base64
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from typing import Any, Generic, TypeVar
from uuid import UUID

import pydantic_core
from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from leadlight.caller import Caller
from leadlight.database import db
from leadlight.errors import InvalidFieldError
from leadlight.schemas import RequestSchema, ResponseSchema

Item = TypeVar("Item")
PageType = TypeVar("PageType", bound="Page[Any]")

AnySelect = Select[*tuple[Any, ...]]

_CURSOR = TypeAdapter(tuple[AwareDatetime, UUID])


class CursorQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=100)


class PageQuery(CursorQuery):
    since: int | None = Field(default=None, ge=0)


class Page(ResponseSchema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None
    revision: int
    removed_ids: list[UUID] = Field(default_factory=list)


@dataclass(frozen=True)
class Keyset:
    """A list's order: a timestamp, then the ID. The statement must select both columns."""

    time_column: InstrumentedAttribute[Any]
    id_column: InstrumentedAttribute[UUID]
    is_descending: bool = True

    @cached_property
    def order_by(self) -> list[Any]:
        columns = [self.time_column, self.id_column]
        return [column.desc() if self.is_descending else column.asc() for column in columns]

    def encode_cursor(self, row: dict[str, Any]) -> str:
        position = [row[self.time_column.key], row[self.id_column.key]]
        return base64.urlsafe_b64encode(pydantic_core.to_json(position)).decode()

    def filter_after(self, statement: AnySelect, cursor: str) -> AnySelect:
        try:
            position = _CURSOR.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldError("cursor", "is not a nextCursor of this list") from error
        key = tuple_(self.time_column, self.id_column)
        return statement.where(key < position if self.is_descending else key > position)


def fetch_rows(statement: AnySelect, **parameters: object) -> list[dict[str, Any]]:
    """Return plain dictionaries, which pydantic reads several times faster than result rows."""
    db.session.flush()
    result = db.session.connection().execute(statement, parameters)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def load_page(
    page_type: type[PageType],
    caller: Caller,
    query: CursorQuery,
    statement: AnySelect,
    keyset: Keyset,
) -> PageType:
    """Return the page of `statement` that follows `query.cursor`."""
    if query.cursor is not None:
        statement = keyset.filter_after(statement, query.cursor)
    rows = fetch_rows(statement.order_by(*keyset.order_by).limit(query.limit + 1))
    items = rows[: query.limit]
    next_cursor = keyset.encode_cursor(items[-1]) if len(rows) > query.limit else None
    return page_type(items=items, next_cursor=next_cursor, revision=caller.revision)


def load_live_page(
    page_type: type[PageType],
    caller: Caller,
    query: PageQuery,
    statement: AnySelect,
    keyset: Keyset,
    find_changed_ids: Callable[[Caller, int], set[UUID]],
) -> PageType:
    """Like `load_page`, but with `query.since` return what changed after that revision."""
    if query.since is None:
        return load_page(page_type, caller, query, statement, keyset)
    changed_ids = find_changed_ids(caller, query.since)
    rows = fetch_rows(statement.where(keyset.id_column.in_(changed_ids)).order_by(*keyset.order_by))
    removed_ids = changed_ids - {row[keyset.id_column.key] for row in rows}
    return page_type(items=rows, revision=caller.revision, removed_ids=sorted(removed_ids))
