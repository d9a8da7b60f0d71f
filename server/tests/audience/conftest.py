from datetime import UTC, datetime

import pytest
import time_machine


@pytest.fixture(autouse=True)
def clock():
    """Noon on 11 January in Instagram's time zone, so the last complete day is the 10th."""
    with time_machine.travel(datetime(2027, 1, 11, 20, tzinfo=UTC)) as traveller:
        yield traveller
