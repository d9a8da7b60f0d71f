import pytest

from tests.factories.automations import AutomationFactory


@pytest.fixture
def automation(workspace, instagram, mailer):
    return AutomationFactory(workspace_id=workspace.id)


@pytest.fixture
def opening_sent(automation, instagram):
    """A contact who commented the keyword and has received the opening DM."""
    instagram.deliver_comment("GUIDE")
    instagram.run_send_sweep()
