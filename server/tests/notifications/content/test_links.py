import pytest

from bydusk.models import NoticeKind
from tests.notifications.content.notices import (
    CLOSING_KINDS,
    CONTACT_KINDS,
    OWNER_KINDS,
    STATUS_LINK_KINDS,
    get_trip_contact,
)


def assert_has_link(email, expected_path):
    expected_url = f"https://bydusk.example{expected_path}"
    assert f'href="{expected_url}"' in email.html
    assert expected_url in email.text.splitlines()


@pytest.mark.parametrize("kind", STATUS_LINK_KINDS)
def test_contact_notice_opens_own_status_page(render_notice, trip, contact_link, kind):
    status_token = get_trip_contact(trip, contact_link).status_token

    notice = render_notice(kind)

    assert_has_link(notice.email, f"/web/status/{status_token}")
    assert notice.push.data == {"path": f"/watched-trips/{status_token}"}


@pytest.mark.parametrize("kind", STATUS_LINK_KINDS)
def test_contact_email_links_to_opt_out_form(render_notice, trip, contact_link, kind):
    status_token = get_trip_contact(trip, contact_link).status_token

    assert_has_link(render_notice(kind).email, f"/web/status/{status_token}?action=opt-out")


@pytest.mark.parametrize("kind", STATUS_LINK_KINDS)
def test_forwarded_trip_notice_does_not_reveal_invite_token(render_notice, contact_link, kind):
    assert contact_link.invite_token not in render_notice(kind).raw_content


def test_invite_opens_invite_page(render_notice, contact_link):
    notice = render_notice(NoticeKind.INVITE)

    assert_has_link(notice.email, f"/web/invites/{contact_link.invite_token}")
    assert notice.push.data == {"path": f"/invites/{contact_link.invite_token}"}


@pytest.mark.parametrize("kind", OWNER_KINDS)
def test_owner_notice_opens_the_trip(render_notice, trip, kind):
    notice = render_notice(kind, "owner")

    assert_has_link(notice.email, f"/web/trips/{trip.owner_token}")
    assert notice.push.data == {"path": "/trip/active"}


@pytest.mark.parametrize("kind", OWNER_KINDS)
def test_owner_notice_has_no_url_but_the_owner_link(render_notice, trip, kind):
    expected_url = f"https://bydusk.example/web/trips/{trip.owner_token}"

    assert render_notice(kind, "owner").urls == {expected_url}


@pytest.mark.parametrize("kind", CONTACT_KINDS)
def test_contact_sees_no_other_address_or_token(render_notice, trip, other_contact_link, kind):
    raw_content = render_notice(kind).raw_content

    assert other_contact_link.contact_email not in raw_content
    assert other_contact_link.invite_token not in raw_content
    assert get_trip_contact(trip, other_contact_link).status_token not in raw_content
    assert trip.owner.email not in raw_content
    assert trip.owner_token not in raw_content


@pytest.mark.parametrize("kind", CLOSING_KINDS)
def test_notice_for_deleted_trip_has_no_link(render_notice, kind):
    notice = render_notice(kind, is_trip_deleted=True)

    assert notice.urls == set()
    assert notice.push.data == {"path": "/watching"}
