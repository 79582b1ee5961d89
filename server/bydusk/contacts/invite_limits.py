"""Limits on the emails that invites cause. Removed links count, so removal resets no limit."""

from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from bydusk.clock import get_current_time
from bydusk.errors import ConflictError, RateLimitError
from bydusk.models import ContactLink, Delivery, NoticeKind

MAX_DAILY_INVITES_PER_USER = 30
MAX_DAILY_INVITES_PER_ADDRESS = 3
MAX_DAILY_OPT_OUTS_PER_LINK = 3
# After a decline or opt-out, an address gets one invite per interval from that user.
DECLINED_INVITE_INTERVAL = timedelta(days=90)


def count_notices(
    session: Session, kind: NoticeKind, link_condition: ColumnElement[bool], since: datetime
) -> int:
    return session.scalars(
        select(func.count(Delivery.notice_id.distinct()))
        .join_from(ContactLink, Delivery)
        .where(link_condition, Delivery.kind == kind, Delivery.created_at > since)
    ).one()


def enforce_invite_limits(session: Session, link: ContactLink) -> None:
    """Raise unless another invite may be sent. The caller must hold the owner's row lock."""
    now = get_current_time()
    count_invites = partial(count_notices, session, NoticeKind.INVITE)
    has_same_owner = ContactLink.owner_id == link.owner_id
    has_same_address = has_same_owner & (ContactLink.contact_email == link.contact_email)

    declined_at = session.scalar(select(func.min(ContactLink.declined_at)).where(has_same_address))
    if declined_at is not None:
        interval_start = max(declined_at, now - DECLINED_INVITE_INTERVAL)
        if count_invites(has_same_address, interval_start) > 0:
            raise ConflictError(
                "contact_declined",
                f"{link.contact_name} said no before, and you’ve already asked again. "
                f"You can send them one invite every {DECLINED_INVITE_INTERVAL.days} days.",
            )

    day_start = now - timedelta(days=1)
    if count_invites(has_same_address, day_start) >= MAX_DAILY_INVITES_PER_ADDRESS:
        raise RateLimitError(
            "invite_limit",
            f"You’ve sent {MAX_DAILY_INVITES_PER_ADDRESS} invites to this address today. "
            "Ask them to check their spam folder, or try again tomorrow.",
        )
    if count_invites(has_same_owner, day_start) >= MAX_DAILY_INVITES_PER_USER:
        raise RateLimitError(
            "invite_limit",
            f"You’ve sent {MAX_DAILY_INVITES_PER_USER} invites today. Try again tomorrow.",
        )


def enforce_acceptance_limit(session: Session, link: ContactLink) -> None:
    """Bound the owner's opt-out notices by refusing acceptance. An opt-out is never refused."""
    day_start = get_current_time() - timedelta(days=1)
    opt_out_count = count_notices(
        session, NoticeKind.CONTACT_OPTED_OUT, ContactLink.id == link.id, day_start
    )
    if opt_out_count >= MAX_DAILY_OPT_OUTS_PER_LINK:
        raise RateLimitError(
            "answer_limit", "You’ve changed your answer several times today. Try again tomorrow."
        )
