from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from hypothesis import given, strategies

from bydusk.adapters.email import EmailContent
from bydusk.adapters.mime import BOUNDARY, serialize_message

CONTENT = EmailContent(subject="Maya is overdue", text="Text", html="<p>HTML</p>")


def serialize_content(**overrides):
    content = replace(CONTENT, **overrides)
    return serialize_message("alerts@example.com", "sam@example.com", content, "<1@example.com>")


def parse_serialized_content(**overrides):
    return message_from_bytes(serialize_content(**overrides), policy=policy.strict)


def test_message_has_text_part_then_html_part():
    parts = parse_serialized_content().iter_parts()

    assert [(part.get_content_type(), part.get_content()) for part in parts] == [
        ("text/plain", "Text"),
        ("text/html", "<p>HTML</p>"),
    ]


def test_message_has_headers_of_automatic_mail():
    message = parse_serialized_content()

    assert message["Auto-Submitted"] == "auto-generated"
    assert message["Message-ID"] == "<1@example.com>"
    assert message["Date"].datetime.tzinfo is not None


@pytest.mark.parametrize(
    "subject",
    [
        "Zoë 🏔️ is overdue",
        "مايا is overdue " * 10 + "now",
        "=?utf-8?q?Bank?= is back",
        "a " * 600 + "b",
    ],
)
def test_subject_is_decoded_as_written(subject):
    assert parse_serialized_content(subject=subject)["Subject"] == subject


def test_line_break_in_subject_adds_no_header():
    message = parse_serialized_content(subject="Maya\r\nBcc: other@example.com")

    assert (message["Subject"], message["Bcc"]) == ("Maya Bcc: other@example.com", None)


def test_line_break_in_other_header_is_refused():
    with pytest.raises(ValueError, match="List-Unsubscribe"):
        serialize_content(headers={"List-Unsubscribe": "<a>\r\nBcc: other@example.com"})


def test_long_unsubscribe_url_is_neither_folded_nor_encoded():
    value = f"<https://alerts.example.com/web/invites/{'t' * 100}/decline>"

    message = serialize_content(headers={"List-Unsubscribe": value})

    assert f"\r\nList-Unsubscribe: {value}\r\n".encode() in message


def test_long_non_ascii_content_becomes_short_ascii_lines():
    message = serialize_content(subject="é" * 300, html="é" * 3000)

    assert message.isascii()
    assert max(len(line) for line in message.split(b"\r\n")) <= 78


def test_boundary_in_body_adds_no_part():
    message = parse_serialized_content(text=f"--{BOUNDARY}\nContent-Type: text/html\n\nextra")

    assert len(list(message.iter_parts())) == 2


@given(strategies.lists(strategies.text(strategies.characters(exclude_categories=["Cc", "Cs"]))))
def test_body_is_decoded_as_written(lines):
    message = parse_serialized_content(text="\n".join([*lines, "end"]))

    assert message.get_body("plain").get_content().split("\r\n") == [*lines, "end"]
