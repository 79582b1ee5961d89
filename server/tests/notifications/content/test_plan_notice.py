from bydusk.models import NoticeKind
from tests.notifications.content.notices import assert_each_contains


def test_plan_has_start_point_times_and_rescuer_text(render_notice):
    assert_each_contains(
        render_notice(NoticeKind.TRIP_PLAN).email_bodies,
        "Eagle Ridge trailhead",
        "46.50330, -121.47980",
        "Sat 9 Oct, 8:00 AM PDT",
        "Sat 9 Oct, 2:00 PM PDT",
        "Clockwise over the ridge",
        "Red jacket",
        "Silver Subaru",
    )


def test_plan_says_when_the_alert_is_due(render_notice):
    assert_each_contains(render_notice(NoticeKind.TRIP_PLAN).bodies, "by Sat 9 Oct, 2:15 PM PDT")


def test_plan_push_is_not_time_sensitive(render_notice):
    assert not render_notice(NoticeKind.TRIP_PLAN).push.time_sensitive
