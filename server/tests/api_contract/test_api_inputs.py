"""No input causes a server error."""

from urllib.parse import urlencode

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.api_contract.mutations import (
    EDGE_CURSORS,
    EDGE_NUMBERS,
    EDGE_STRINGS,
    EDGE_VALUES,
    MALFORMED_BODIES,
    PROPERTY_SETTINGS,
    TEXTS,
    draw_mutation,
    list_paths,
    replace_value,
)
from tests.api_contract.operations import (
    CHALLENGE_OPERATIONS,
    OPERATIONS,
    build_request,
    list_body_fields,
    list_query_parameters,
    send_request,
)

BODY_OPERATIONS = list(filter(list_body_fields, OPERATIONS))
QUERY_OPERATIONS = list(filter(list_query_parameters, OPERATIONS))
WRONG_CONTENT_TYPES = [
    "text/plain",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
    "application/json; charset=utf-16",
]


@pytest.fixture
def get_status(client, challenge_headers):
    """Return a function that sends a request with the token that its operation takes."""

    def send_authorized_request(request, **options):
        is_challenge = f"{request['method']} {request['path']}" in CHALLENGE_OPERATIONS
        headers = challenge_headers if is_challenge else {}
        return send_request(client, request, headers=headers, **options).status_code

    return send_authorized_request


def encode_query(request, parameter_name, value):
    return urlencode(request["query"] | {parameter_name: value}, errors="surrogatepass")


@pytest.mark.parametrize("name", BODY_OPERATIONS)
def test_edge_value_in_any_body_field(get_status, ids, name):
    failures = [
        (path, value)
        for path in list_paths(build_request(name, ids)["body"])
        for value in EDGE_VALUES
        if get_status(replace_value(build_request(name, ids), ("body", *path), value)) >= 500
    ]

    assert failures == []


@pytest.mark.parametrize("name", QUERY_OPERATIONS)
def test_edge_value_in_any_query_parameter(get_status, ids, name):
    request = build_request(name, ids)

    failures = [
        (parameter["name"], value)
        for parameter in list_query_parameters(name)
        for value in EDGE_STRINGS
        + (EDGE_CURSORS if parameter["name"] == "cursor" else EDGE_NUMBERS)
        if get_status(request, query_string=encode_query(request, parameter["name"], value)) >= 500
    ]

    assert failures == []


def test_malformed_body_causes_no_server_error(get_status, ids):
    failures = [
        (name, body[:20])
        for name in BODY_OPERATIONS
        for body in MALFORMED_BODIES
        if get_status(build_request(name, ids), data=body) >= 500
    ]

    assert failures == []


def test_wrong_content_type_causes_no_server_error(get_status, ids):
    failures = [
        (name, content_type)
        for name in BODY_OPERATIONS
        for content_type in WRONG_CONTENT_TYPES
        if get_status(build_request(name, ids), data=b"\xff=1", content_type=content_type) >= 500
    ]

    assert failures == []


@PROPERTY_SETTINGS
@given(name=st.sampled_from(BODY_OPERATIONS), data=st.data())
def test_arbitrary_body_causes_no_server_error(get_status, ids, name, data):
    request = build_request(name, ids)
    request["body"] = draw_mutation(data, request["body"])

    assert get_status(request) < 500


@PROPERTY_SETTINGS
@given(name=st.sampled_from(QUERY_OPERATIONS), value=TEXTS | st.integers(), data=st.data())
def test_arbitrary_query_causes_no_server_error(get_status, ids, name, value, data):
    request = build_request(name, ids)
    parameter_name = data.draw(st.sampled_from(list_query_parameters(name)))["name"]

    assert get_status(request, query_string=encode_query(request, parameter_name, value)) < 500
