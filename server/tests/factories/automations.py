from leadlight.automations.models import Automation
from tests.factories.base import ModelFactory


class AutomationFactory(ModelFactory):
    class Meta:
        model = Automation

    keyword = "GUIDE"
    opening_message = "Where should I send it?"
    follow_up_message = "It’s in your inbox!"
    freebie_title = "Starter guide"
    freebie_url = "https://example.com/starter-guide.pdf"
