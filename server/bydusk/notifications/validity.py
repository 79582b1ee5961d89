"""SQL conditions under which a queued delivery must no longer be sent."""

from sqlalchemy import and_, case, exists, or_

from bydusk.models import (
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
IS_ACCESS_REVOKED = and_(
    # This kind goes to the owner; its contact_link_id identifies the contact who left.
    Delivery.kind != NoticeKind.CONTACT_OPTED_OUT,
    exists().where(
        TripContact.trip_id == Delivery.trip_id,
        TripContact.contact_link_id == Delivery.contact_link_id,
        TripContact.revoked_at.is_not(None),
    ),
)
IS_INVITE_CLOSED = and_(
    Delivery.kind == NoticeKind.INVITE,
    exists().where(
        ContactLink.id == Delivery.contact_link_id, ContactLink.state != ContactState.INVITED
    ),
)
IS_OUTDATED = or_(IS_UNTRUE, IS_ACCESS_REVOKED, IS_INVITE_CLOSED)
