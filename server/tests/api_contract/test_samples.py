"""A new route or field fails here until `operations.py` covers it."""

import json

import pytest

from tests.api_contract.operations import (
    OPERATIONS,
    SAMPLES,
    SESSION_OPERATIONS,
    build_request,
    get_sample,
    list_body_fields,
    list_query_parameters,
    send_request,
)


def test_openapi_file_has_every_api_route(app):
    routes = {
        f"{method.upper()} {path}"
        for path, methods in app.spec["paths"].items()
        for method in methods
    }

    assert routes == OPERATIONS.keys()


def test_every_sample_belongs_to_an_operation():
    assert SAMPLES.keys() - OPERATIONS.keys() == set()


@pytest.mark.parametrize("name", OPERATIONS)
def test_sample_has_every_body_field_and_id_parameter(name):
    sample = get_sample(name)
    id_parameters = {
        parameter["name"]
        for parameter in list_query_parameters(name)
        if '"format": "uuid"' in json.dumps(parameter["schema"])
    }

    assert set(sample.body or {}) == set(list_body_fields(name))
    assert id_parameters <= sample.query.keys()


@pytest.mark.parametrize("name", SESSION_OPERATIONS)
def test_sample_succeeds_in_its_own_workspace(client, ids, name):
    response = send_request(client, build_request(name, ids))

    assert str(response.status_code) in OPERATIONS[name]["responses"]
    assert response.status_code < 300, response.text
