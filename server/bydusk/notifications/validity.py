"""SQL conditions under which a queued delivery must no longer be sent."""

from sqlalchemy import ColumnElement, Exists, and_, case, exists, or_

from bydusk.models import (
    RUNNING_STATES,
    ContactLink,
    ContactState,
    Delivery,
    NoticeKind,
    Trip,
    TripContact,
    TripState,
)

# The trip state in which each kind of notice is true. Other kinds are true in every state.
REQUIRED_TRIP_STATES = {
    NoticeKind.TRIP_PLAN: TripState.ACTIVE,
    NoticeKind.REMINDER: TripState.ACTIVE,
    NoticeKind.EXTENDED: TripState.ACTIVE,
    NoticeKind.OVERDUE: TripState.OVERDUE,
    NoticeKind.OVERDUE_REPEAT: TripState.OVERDUE,
    NoticeKind.HELP_CALLED: TripState.OVERDUE,
    NoticeKind.REOPENED: TripState.OVERDUE,
    NoticeKind.REACHED: TripState.RESOLVED_REACHED,
    NoticeKind.IS_BACK: TripState.ENDED,
}

IS_UNTRUE = exists().where(
    Trip.id == Delivery.trip_id,
    Trip.state
    != case(
        {kind.value: state.value for kind, state in REQUIRED_TRIP_STATES.items()},
        value=Delivery.kind,
    ),
)
# A retried "the alert is over" must not follow the alert of the traveller's next trip.
IS_CLOSING_SUPERSEDED = and_(
    Delivery.kind.in_([NoticeKind.IS_BACK, NoticeKind.REACHED]),
    exists().where(
        TripContact.contact_link_id == Delivery.contact_link_id,
        TripContact.alerted_at.is_not(None),
        TripContact.trip.has(Trip.state.in_(RUNNING_STATES)),
    ),
)

# The owner's copy says that no alert is set, which their next trip makes untrue.
IS_OWNER_REACHED_SUPERSEDED = and_(
    Delivery.kind == NoticeKind.REACHED,
    Delivery.contact_link_id.is_(None),
    exists().where(Trip.id == Delivery.trip_id, Trip.is_superseded),
)

# This kind goes to the owner; its contact_link_id identifies the contact who left.
IS_OPT_OUT = Delivery.kind == NoticeKind.CONTACT_OPTED_OUT

IS_CONTACT_REVOKED = exists().where(
    TripContact.trip_id == Delivery.trip_id,
    TripContact.contact_link_id == Delivery.contact_link_id,
    TripContact.revoked_at.is_not(None),
)

IS_ACCESS_REVOKED = and_(~IS_OPT_OUT, IS_CONTACT_REVOKED)


def build_link_condition(condition: ColumnElement[bool]) -> Exists:
    """Return whether the delivery has a contact link, and that link meets `condition`."""
    return exists().where(ContactLink.id == Delivery.contact_link_id, condition)


# Accepting again does not restore access to a running trip; the owner has to add the contact.
IS_OPT_OUT_WITHDRAWN = and_(
    IS_OPT_OUT,
    ~IS_CONTACT_REVOKED,
    build_link_condition(ContactLink.state == ContactState.ACCEPTED),
)
IS_INVITE_CLOSED = and_(
    Delivery.kind == NoticeKind.INVITE,
    build_link_condition(ContactLink.state != ContactState.INVITED),
)
# A closing notice whose trip has been deleted.
IS_DETACHED = Delivery.rendered_message.is_not(None)
IS_DETACHED_RECIPIENT_REVOKED = and_(
    IS_DETACHED,
    build_link_condition(ContactLink.state != ContactState.ACCEPTED),
)
IS_OUTDATED = or_(
    IS_UNTRUE,
    IS_CLOSING_SUPERSEDED,
    IS_OWNER_REACHED_SUPERSEDED,
    IS_ACCESS_REVOKED,
    IS_OPT_OUT_WITHDRAWN,
    IS_INVITE_CLOSED,
    IS_DETACHED_RECIPIENT_REVOKED,
)
