"""Sends HTTP requests to Instagram and maps each outcome to a model or an `InstagramError`."""

import logging
from collections.abc import Iterator, Mapping
from typing import Any, Generic, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from leadlight.integrations.instagram.errors import (
    ConnectionFailedError,
    InstagramError,
    UnknownOutcomeError,
    classify_error,
)

ModelT = TypeVar("ModelT", bound=BaseModel)
QueryParameters = Mapping[str, str | int]


class ErrorDetail(BaseModel):
    code: int | None = None
    error_subcode: int | None = None


class ErrorResponse(BaseModel):
    error: ErrorDetail


class Cursors(BaseModel):
    after: str | None = None


class Paging(BaseModel):
    cursors: Cursors = Cursors()
    next: str | None = None


class Page(BaseModel, Generic[ModelT]):
    data: list[ModelT]
    paging: Paging = Paging()


def remove_query_from_log_record(record: logging.LogRecord) -> bool:
    """httpx logs each URL, and the token endpoints take their secrets as query parameters."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.copy_with(query=None) if isinstance(argument, httpx.URL) else argument
            for argument in record.args
        )
    return True


logging.getLogger("httpx").addFilter(remove_query_from_log_record)


class Transport:
    def __init__(self, base_url: str, timeout_seconds: float) -> None:
        self._http_client = httpx.Client(base_url=base_url, timeout=timeout_seconds)

    def request(
        self,
        method: str,
        url: str,
        response_model: type[ModelT],
        *,
        access_token: str | None = None,
        query: QueryParameters | None = None,
        form: Mapping[str, str] | None = None,
        json: Mapping[str, Any] | None = None,
    ) -> ModelT:
        """Send one request, with no retry. `url` is absolute or relative to `base_url`.

        Each error is raised `from None`, because the text of its cause can contain a token.
        """
        headers = {"Authorization": f"Bearer {access_token}"} if access_token else None
        try:
            response = self._http_client.request(
                method, url, headers=headers, params=query, data=form, json=json
            )
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise ConnectionFailedError(f"{method} {url}: {type(error).__name__}") from None
        except httpx.RequestError as error:
            raise UnknownOutcomeError(f"{method} {url}: {type(error).__name__}") from None

        if response_error := parse_error(response, f"{method} {url}"):
            raise response_error
        try:
            return response_model.model_validate(response.json())
        except ValueError:
            message = f"{method} {url}: response is not a valid {response_model.__name__}"
            raise UnknownOutcomeError(message) from None

    def iterate_items(
        self, url: str, page_model: type[Page[ModelT]], access_token: str, query: QueryParameters
    ) -> Iterator[ModelT]:
        """Yield the items of every page, requesting each page when it is needed."""
        while True:
            page = self.request("GET", url, page_model, access_token=access_token, query=query)
            yield from page.data
            cursor = page.paging.cursors.after
            if not page.paging.next or not cursor or cursor == query.get("after"):
                return
            query = {**query, "after": cursor}


def parse_error(response: httpx.Response, request_label: str) -> InstagramError | None:
    try:
        detail = ErrorResponse.model_validate_json(response.content).error
    except ValidationError:
        if response.is_success:
            return None
        detail = ErrorDetail()
    code, subcode = detail.code, detail.error_subcode
    message = f"{request_label}: HTTP {response.status_code}, code={code}, subcode={subcode}"
    return classify_error(response.status_code, code, subcode)(message, code, subcode)
