from datetime import timedelta

import pytest

from bydusk.models import NoticeKind
from bydusk.notifications.render import load_notice_contexts, render_email, render_push
from bydusk.settings import Settings
from tests.factories import insert_contact_link, insert_position, insert_trip, insert_user
from tests.notifications.content.notices import (
    DEADLINE_AT,
    RETURN_AT,
    RenderedNotice,
    prepare_delivery,
)


@pytest.fixture(autouse=True)
def freeze_time_at_deadline(time_machine):
    time_machine.move_to(DEADLINE_AT, tick=False)


@pytest.fixture
def owner(session):
    return insert_user(session, "Maya")


@pytest.fixture
def contact_link(session, owner):
    return insert_contact_link(session, owner, "Dad")


@pytest.fixture
def other_contact_link(session, owner):
    return insert_contact_link(session, owner, "Sam")


@pytest.fixture
def trip(session, owner, contact_link, other_contact_link):
    return insert_trip(
        session,
        owner,
        [contact_link, other_contact_link],
        return_at=RETURN_AT,
        route_description="Clockwise over the ridge",
        gear_description="Red jacket",
        vehicle_description="Silver Subaru",
    )


@pytest.fixture
def position(session, trip):
    recorded_at = RETURN_AT - timedelta(minutes=55)
    return insert_position(session, trip, recorded_at=recorded_at, battery_level=0.23)


@pytest.fixture
def render_delivery(session_factory):
    settings = Settings.model_construct(public_url="https://bydusk.example")

    def render_delivery(delivery, is_trip_deleted=False):
        # Rendering follows the session's close, so a lazy load raises DetachedInstanceError.
        with session_factory() as session:
            contexts = load_notice_contexts(session, [delivery], is_trip_deleted=is_trip_deleted)
        context = contexts[delivery.id]
        return RenderedNotice(render_email(context, settings), render_push(context))

    return render_delivery


@pytest.fixture
def render_notice(session, trip, contact_link, render_delivery):
    """Render a notice about `trip` for `contact_link` or `owner`."""

    def render_notice(kind, audience="contact", is_trip_deleted=False, **event_values):
        has_link = audience == "contact" or kind == NoticeKind.CONTACT_OPTED_OUT
        delivery = prepare_delivery(
            session, trip, kind, contact_link if has_link else None, **event_values
        )
        return render_delivery(delivery, is_trip_deleted)

    return render_notice
