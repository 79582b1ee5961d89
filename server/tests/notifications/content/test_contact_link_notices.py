from uuid import uuid4

from bydusk.models import Delivery, NoticeKind, TripState
from tests.notifications.content.notices import assert_each_contains, revoke_contacts


def test_invite_says_who_is_asking_and_what_it_means(render_notice):
    notice = render_notice(NoticeKind.INVITE)

    assert notice.email.subject == "Maya asks you to be their safety contact"
    assert_each_contains(
        notice.email_bodies, "last known position", "You don’t need an account", "14 days"
    )


def test_invite_has_one_click_unsubscribe_headers(render_notice, contact_link):
    expected_url = f"https://bydusk.example/invites/{contact_link.invite_token}/decline"

    assert render_notice(NoticeKind.INVITE).email.headers == {
        "List-Unsubscribe": f"<{expected_url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }


def test_overdue_has_no_mailing_list_headers(render_notice):
    assert render_notice(NoticeKind.OVERDUE).email.headers == {}


def test_opt_out_names_remaining_contacts(render_notice, trip, contact_link):
    revoke_contacts(trip, contact_link)

    notice = render_notice(NoticeKind.CONTACT_OPTED_OUT, "owner")

    assert_each_contains(notice.bodies, "Dad is no longer your contact", "still has Sam.")


def test_opt_out_of_last_contact_warns_that_no_one_is_alerted(
    render_notice, trip, contact_link, other_contact_link
):
    revoke_contacts(trip, contact_link, other_contact_link)

    notice = render_notice(NoticeKind.CONTACT_OPTED_OUT, "owner")

    assert_each_contains([notice.email.subject, *notice.bodies], "No one will be alerted")
    assert notice.push.time_sensitive


def test_opt_out_does_not_warn_about_a_trip_that_has_since_ended(
    render_notice, trip, contact_link, other_contact_link
):
    revoke_contacts(trip, contact_link, other_contact_link)
    trip.state = TripState.ENDED

    notice = render_notice(NoticeKind.CONTACT_OPTED_OUT, "owner")

    assert notice.email.subject == "Dad is no longer your contact"


def test_opt_out_without_trip_opens_contacts(render_delivery, contact_link):
    delivery = Delivery(
        id=uuid4(), kind=NoticeKind.CONTACT_OPTED_OUT, contact_link_id=contact_link.id
    )

    assert render_delivery(delivery).push.data == {"path": "/contacts"}
