import factory
from sqlalchemy import select

from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.pipeline.models import Lead, LeadSource, Stage
from tests.factories.contacts import ContactChildFactory


def get_stage(workspace_id, name):
    return db.session.scalars(select(Stage).filter_by(workspace_id=workspace_id, name=name)).one()


def get_stage_name(contact):
    """Return the name of the stage that the contact's lead is in, or None without a lead."""
    return db.session.scalar(select(Stage.name).join(Lead).where(Lead.contact_id == contact.id))


class LeadFactory(ContactChildFactory):
    class Meta:
        model = Lead

    class Params:
        stage_name = "DM sent"

    stage_id = factory.LazyAttribute(lambda lead: get_stage(lead.workspace_id, lead.stage_name).id)
    source = LeadSource.DM
    created_at = factory.LazyFunction(get_current_time)
    stage_changed_at = factory.SelfAttribute("created_at")
