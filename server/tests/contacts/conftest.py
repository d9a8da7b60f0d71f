import pytest

from tests.factories.contacts import ContactFactory


@pytest.fixture
def contact(workspace):
    return ContactFactory(workspace_id=workspace.id)
