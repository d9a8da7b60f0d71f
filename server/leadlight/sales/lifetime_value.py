from sqlalchemy import func, select

from leadlight.contacts.models import Contact
from leadlight.contacts.service import record_contact_change
from leadlight.database import db
from leadlight.sales.models import Order


def update_lifetime_value(contact: Contact) -> None:
    """Recompute the locked contact's `lifetime_value_minor` and `order_count` from its orders."""
    net_minor, order_count = db.session.execute(
        select(func.sum(Order.net_minor), func.count()).where(Order.contact_id == contact.id)
    ).one()
    contact.lifetime_value_minor = int(net_minor or 0)
    contact.order_count = order_count
    record_contact_change(contact)
