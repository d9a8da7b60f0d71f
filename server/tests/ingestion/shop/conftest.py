import pytest

from tests.support.shop import ShopClient


@pytest.fixture
def shop(workspace, task_queue):
    return ShopClient(workspace, task_queue)
