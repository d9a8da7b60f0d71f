"""Edge values, and ways to put them into a valid JSON document."""

import base64
import copy
import json
from functools import reduce
from operator import getitem
from uuid import UUID

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

PROPERTY_SETTINGS = settings(
    max_examples=150,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
EDGE_STRINGS = ["", "a\x00b", "\ud800", "\u200b", "%_\\'\"", "ﷺ" * 24, "9" * 5000, *EXTREME_TIMES]
EDGE_NUMBERS = [-1, 2**31, 2**63, 1e308, float("nan")]
EDGE_VALUES = [*EDGE_STRINGS, *EDGE_NUMBERS, None, [], {"a\x00": ["\x00"]}]
EDGE_CURSORS = [
    base64.urlsafe_b64encode(json.dumps(position).encode()).decode()
    for position in [*([time, str(UUID(int=0))] for time in EXTREME_TIMES), [1e308, 0], {}, None]
]
MALFORMED_BODIES = [
    b"",
    b"{",
    b"null",
    b"[]",
    b'"text"',
    b"\xff\xfe{\x00}\x00",
    b"[" * 100_000,
    b'{"a":' * 5_000 + b"1" + b"}" * 5_000,
    b"9" * 100_000,
]

TEXTS = st.text(st.characters(exclude_categories=()), max_size=40)
JSON_VALUES = st.recursive(
    st.sampled_from(EDGE_VALUES)
    | TEXTS
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.datetimes().map(lambda time: f"{time.isoformat()}Z"),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(TEXTS, children, max_size=3),
    max_leaves=4,
)


def list_paths(document):
    """Return the key path of every value in `document`, children before their parent."""
    if not isinstance(document, dict | list):
        return []
    keys = document if isinstance(document, dict) else range(len(document))
    return [(key, *path) for key in keys for path in [*list_paths(document[key]), ()]]


def replace_value(document, path, value):
    result = copy.deepcopy(document)
    reduce(getitem, path[:-1], result)[path[-1]] = value
    return result


def draw_mutation(data, document):
    """Return `document` with up to three values replaced by arbitrary JSON."""
    for _ in range(data.draw(st.integers(1, 3))):
        path = data.draw(st.sampled_from(list_paths(document)))
        document = replace_value(document, path, data.draw(JSON_VALUES))
    return document
