"""The channel-independent form of a notice. Every string is plain text, never markup."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from bydusk.status.schemas import StatusFact, StatusSeverity


@dataclass(frozen=True)
class Link:
    label: str
    # Relative to settings.public_url.
    path: str


@dataclass(frozen=True)
class Note:
    caption: str | None = None
    # A contact's own words, displayed as a quotation.
    text: str | None = None


@dataclass(frozen=True)
class Section:
    """One card of an email. Fields are displayed in declaration order."""

    heading: str
    caption: str | None = None
    paragraphs: Sequence[str] = ()
    notes: Sequence[Note] = ()
    steps: Sequence[str] = ()
    facts: Sequence[StatusFact] = ()
    button: Link | None = None
    hints: Sequence[str] = ()
    is_warning: bool = False


@dataclass(frozen=True)
class NoticeContent:
    subject: str
    severity: StatusSeverity
    # The email's heading and the push's title.
    headline: str
    # The email's first paragraph and the start of the push's body.
    summary: str
    sections: Sequence[Section]
    # Sentences of the push's body after `summary`. Rendering an email never iterates over them.
    push_sentences: Iterable[str] = ()
    is_time_sensitive: bool = True


@dataclass(frozen=True)
class Footer:
    text: str
    link: Link | None = None
    # The target of an RFC 8058 one-click POST, relative to settings.public_url.
    unsubscribe_path: str | None = None
