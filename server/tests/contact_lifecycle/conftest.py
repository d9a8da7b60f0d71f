import pytest

from tests.factories.contacts import ContactFactory
from tests.factories.pipeline import LeadFactory


@pytest.fixture
def social_contact(workspace):
    contact = ContactFactory(workspace_id=workspace.id)
    LeadFactory(contact=contact)
    return contact


@pytest.fixture
def email_contact(workspace):
    return ContactFactory(
        workspace_id=workspace.id, social_user_id=None, handle=None, email="sam@example.com"
    )
