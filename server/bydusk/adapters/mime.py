"""Serializes the one message structure that Bydusk sends: multipart/alternative, text and HTML.

email.message.EmailMessage is not used. It parses and refolds every header, which dominates the CPU
time of a burst and turns a long List-Unsubscribe URL into encoded words.
"""

from base64 import b64encode
from email.header import Header
from email.utils import format_datetime

from bydusk.adapters.email import EmailContent
from bydusk.clock import get_current_time

CRLF = "\r\n"
# "=_" cannot occur in base64, so no body can contain the boundary.
BOUNDARY = "=_bydusk"
BASE64_LINE_LENGTH = 76
# RFC 5322 limits a line to 998 characters.
MAX_UNFOLDED_SUBJECT_LENGTH = 998 - len("Subject: ")


def serialize_message(sender: str, recipient: str, content: EmailContent, message_id: str) -> bytes:
    headers = {
        "From": sender,
        "To": recipient,
        "Date": format_datetime(get_current_time()),
        "Message-ID": message_id,
        "Auto-Submitted": "auto-generated",
        "MIME-Version": "1.0",
        "Content-Type": f'multipart/alternative; boundary="{BOUNDARY}"',
        **content.headers,
    }
    lines = [
        f"Subject: {encode_subject(content.subject)}",
        *(format_header(name, value) for name, value in headers.items()),
        "",
        *format_part("text/plain", content.text),
        *format_part("text/html", content.html),
        f"--{BOUNDARY}--",
        "",
    ]
    return CRLF.join(lines).encode()


def format_header(name: str, value: str) -> str:
    if not value.isprintable():
        raise ValueError(f"header {name} contains a control character")
    return f"{name}: {value}"


def encode_subject(subject: str) -> str:
    line = " ".join(subject.split())
    # A mail client would decode a literal "=?" in a user's name as the start of an encoded word.
    is_plain = line.isascii() and line.isprintable() and "=?" not in line
    if is_plain and len(line) <= MAX_UNFOLDED_SUBJECT_LENGTH:
        return line
    return Header(line, "utf-8", header_name="Subject").encode(maxlinelen=76, linesep=CRLF)


def format_part(content_type: str, body: str) -> list[str]:
    canonical_body = CRLF.encode().join(body.encode().splitlines())
    encoded_body = b64encode(canonical_body).decode()
    line_offsets = range(0, len(encoded_body), BASE64_LINE_LENGTH)
    return [
        f"--{BOUNDARY}",
        f"Content-Type: {content_type}; charset=utf-8",
        "Content-Transfer-Encoding: base64",
        "",
        *[encoded_body[offset : offset + BASE64_LINE_LENGTH] for offset in line_offsets],
    ]
