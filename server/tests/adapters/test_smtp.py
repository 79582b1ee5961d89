import asyncio
import ssl
from contextlib import aclosing
from urllib.parse import quote

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from bydusk.adapters import smtp
from bydusk.adapters.email import EmailContent, EmailError
from bydusk.adapters.smtp import SmtpEmailSender
from tests.fakes.smtp_sink import SmtpSink, find_free_port

RECIPIENT = "sam@example.com"
CONTENT = EmailContent(subject="Maya is overdue", text="Text", html="<p>HTML</p>")
USERNAME, PASSWORD = "alerts@example.com", "p@ss/word#1"
LOGIN = f"{quote(USERNAME, safe='')}:{quote(PASSWORD, safe='')}"


@pytest.fixture
def create_sender(settings):
    def create_sender(smtp_url, **overrides):
        overrides["smtp_url"] = SecretStr(smtp_url)
        return SmtpEmailSender(settings.model_copy(update=overrides))

    return create_sender


@pytest.fixture
def sender(create_sender, smtp_sink):
    return create_sender(smtp_sink.url)


@pytest.fixture
def tls_context(monkeypatch):
    """A server context whose certificate the sender trusts."""
    authority = trustme.CA()
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    with authority.cert_pem.tempfile() as authority_path:
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)
        yield context


@pytest.fixture
def starttls_sink(tls_context):
    with SmtpSink(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_login,
    ) as sink:
        yield sink


def authenticate_login(_server, _session, _envelope, _mechanism, login):
    return AuthResult(success=login == (USERNAME.encode(), PASSWORD.encode()), handled=False)


async def send_email(sender, recipient=RECIPIENT):
    await sender.send(recipient, CONTENT, "<1@example.com>")


def run_and_close(sender, coroutine):
    async def run_coroutine():
        async with aclosing(sender):
            await coroutine

    asyncio.run(run_coroutine())


def capture_send_error(sender):
    with pytest.raises(EmailError) as exception_info:
        run_and_close(sender, send_email(sender))
    return exception_info.value


def test_concurrent_sends_share_bounded_pool(create_sender, smtp_sink):
    sender = create_sender(smtp_sink.url, smtp_connection_count=3)

    async def send_emails():
        await asyncio.gather(*(send_email(sender) for _ in range(20)))

    run_and_close(sender, send_emails())

    assert (len(smtp_sink.messages), len(smtp_sink.connections)) == (20, 3)


def test_send_reconnects_after_server_closed_idle_connection(sender, smtp_sink):
    async def send_emails():
        await send_email(sender)
        smtp_sink.close_connections()
        await send_email(sender)

    run_and_close(sender, send_emails())

    assert len(smtp_sink.messages) == 2


def test_connection_is_not_reused_after_idle_limit(sender, smtp_sink, monkeypatch):
    monkeypatch.setattr(smtp, "MAX_IDLE_SECONDS", 0)

    async def send_emails():
        await send_email(sender)
        await send_email(sender)

    run_and_close(sender, send_emails())

    assert len(smtp_sink.connections) == 2


@pytest.mark.parametrize(("code", "is_permanent"), [(451, False), (530, False), (554, True)])
def test_data_reply_code_decides_whether_error_is_permanent(sender, smtp_sink, code, is_permanent):
    smtp_sink.data_reply = f"{code} Refused"

    assert capture_send_error(sender).is_permanent is is_permanent


@pytest.mark.parametrize(("code", "is_permanent"), [(450, False), (550, True)])
def test_refused_recipient_is_reported_by_code_alone(sender, smtp_sink, code, is_permanent):
    smtp_sink.recipient_replies[RECIPIENT] = f"{code} <{RECIPIENT}> is unavailable"

    error = capture_send_error(sender)

    assert (error.reason, error.is_permanent) == (f"SMTP {code}", is_permanent)


def test_unreachable_server_is_transient_error(create_sender):
    sender = create_sender(f"smtp://127.0.0.1:{find_free_port()}")

    assert not capture_send_error(sender).is_permanent


@pytest.mark.parametrize(
    ("recipient", "expected_header"),
    [("sam@bücher.example.com", "sam@xn--bcher-kva.example.com"), ("zoë@example.com",) * 2],
)
def test_internationalized_address_is_delivered(sender, smtp_sink, recipient, expected_header):
    run_and_close(sender, send_email(sender, recipient))

    assert smtp_sink.messages[0]["To"] == expected_header


def test_starttls_with_login_delivers(create_sender, starttls_sink):
    sender = create_sender(f"smtp+starttls://{LOGIN}@127.0.0.1:{starttls_sink.port}")

    run_and_close(sender, send_email(sender))

    assert len(starttls_sink.messages) == 1


def test_implicit_tls_with_login_delivers(create_sender, tls_context):
    # aiosmtpd's auth_require_tls recognizes only STARTTLS.
    with SmtpSink(
        ssl_context=tls_context, auth_require_tls=False, authenticator=authenticate_login
    ) as sink:
        sender = create_sender(f"smtps://{LOGIN}@127.0.0.1:{sink.port}")

        run_and_close(sender, send_email(sender))

    assert [connection.session.authenticated for connection in sink.connections] == [True]


def test_starttls_scheme_never_falls_back_to_plain_text(create_sender, smtp_sink):
    sender = create_sender(f"smtp+starttls://127.0.0.1:{smtp_sink.port}")

    assert "STARTTLS" in capture_send_error(sender).reason


def test_untrusted_certificate_is_refused(create_sender, starttls_sink, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    sender = create_sender(f"smtp+starttls://{LOGIN}@127.0.0.1:{starttls_sink.port}")

    assert "CERTIFICATE_VERIFY_FAILED" in capture_send_error(sender).reason


def test_rejected_login_is_transient_error(create_sender, starttls_sink):
    sender = create_sender(f"smtp+starttls://user:wrong@127.0.0.1:{starttls_sink.port}")

    assert not capture_send_error(sender).is_permanent


@pytest.mark.parametrize("user_info", ["user:wrong@", ""])
def test_check_login_detects_wrong_or_missing_login(create_sender, starttls_sink, user_info):
    sender = create_sender(f"smtp+starttls://{user_info}127.0.0.1:{starttls_sink.port}")

    with pytest.raises(EmailError):
        run_and_close(sender, sender.check_login())

    assert sender.is_login_rejected


def test_accepted_message_clears_login_rejection(sender):
    sender.is_login_rejected = True

    run_and_close(sender, send_email(sender))

    assert not sender.is_login_rejected


@pytest.mark.parametrize(
    "smtp_url",
    [
        "http://mail.example.com",
        "smtp://",
        "smtps://user:secret/1@mail.example.com",
        "smtp://user:secret@mail.example.com",
    ],
)
def test_invalid_url_is_refused_without_quoting_password(create_sender, smtp_url):
    with pytest.raises(ValueError, match="SMTP_URL") as exception_info:
        create_sender(smtp_url)

    assert "secret" not in str(exception_info.value)
