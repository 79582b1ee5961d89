from sqlalchemy import select

from bydusk.models import Channel, Delivery
from bydusk.notifications.claims import claim_deliveries
from bydusk.notifications.results import SendResult, record_results
from tests.factories import insert_device, insert_user


def register_contact_device(session, link):
    link.contact_user = insert_user(session, link.contact_name)
    return insert_device(session, link.contact_user)


def get_deliveries(session, **filters):
    query = select(Delivery).filter_by(**filters).order_by(Delivery.sequence_number)
    return session.scalars(query.execution_options(populate_existing=True)).all()


def get_email_delivery(session, link, kind):
    [delivery] = get_deliveries(session, contact_link_id=link.id, kind=kind, channel=Channel.EMAIL)
    return delivery


def claim_emails(session_factory, limit=100):
    with session_factory.begin() as session:
        return [claim.delivery for claim in claim_deliveries(session, Channel.EMAIL, limit)]


def commit_results(session_factory, deliveries, failure=None):
    with session_factory.begin() as session:
        record_results(session, [SendResult(delivery, failure) for delivery in deliveries])


def get_kinds(deliveries):
    return {delivery.kind for delivery in deliveries}
