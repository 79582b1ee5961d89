import pytest
from fastapi.testclient import TestClient

from bydusk.adapters.apns import ApnsPushSender
from bydusk.app import create_app
from bydusk.production_adapters import create_adapters
from bydusk.production_settings import load_production_settings
from tests.fakes.identity_server import (
    APPLE_AUTHORIZATION_CODE,
    APPLE_CLIENT_ID,
    APPLE_KEY_ID,
    APPLE_TEAM_ID,
    GOOGLE_CLIENT_ID,
)


@pytest.fixture(autouse=True)
def variables(monkeypatch, database_url, smtp_sink, identity_server):
    variables = {
        "DATABASE_URL": database_url,
        "SMTP_URL": smtp_sink.url,
        "PUBLIC_URL": "http://testserver/",
        "MAIL_FROM": "Bydusk <alerts@example.com>",
        "SECRET_KEY": "k" * 32,
        "APPLE_CLIENT_ID": APPLE_CLIENT_ID,
        "APPLE_TEAM_ID": APPLE_TEAM_ID,
        "APPLE_KEY_ID": APPLE_KEY_ID,
        "APPLE_PRIVATE_KEY": identity_server.apple_private_key_pem.replace("\n", "\\n"),
        "GOOGLE_CLIENT_ID": GOOGLE_CLIENT_ID,
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
def production_client(session_factory, identity_http_client):
    settings = load_production_settings()
    with TestClient(
        create_app(settings.common, create_adapters(settings, identity_http_client))
    ) as client:
        yield client


def test_startup_fails_and_names_each_missing_setting(run_module, variables):
    result = run_module("uvicorn", "bydusk.main:app", "--port=0", **dict.fromkeys(variables, ""))

    assert result.returncode != 0
    assert result.stderr.splitlines() == [
        "Invalid configuration:",
        "DATABASE_URL is required",
        "SMTP_URL is required",
        "PUBLIC_URL is required",
        "MAIL_FROM is required",
        "SECRET_KEY is required",
        "APPLE_CLIENT_ID or GOOGLE_CLIENT_ID is required",
    ]


def test_startup_failure_with_several_workers_is_not_retried(run_module):
    result = run_module("uvicorn", "bydusk.main:app", "--port=0", "--workers=2", SECRET_KEY="")

    assert result.stderr.count("SECRET_KEY is required") in (1, 2)


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("APPLE_KEY_ID", "", "APPLE_KEY_ID is required"),
        ("APNS_TOPIC", "app.bydusk", "APNS_PRIVATE_KEY is required"),
        ("WEATHER_API_KEY", "key", "WEATHER_URL is required"),
    ],
)
def test_incomplete_group_is_an_error(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValueError, match=expected_message):
        load_production_settings()


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "PUBLIC_URL",
        "MAIL_FROM",
        "SECRET_KEY",
        "APPLE_PRIVATE_KEY",
        "WEATHER_URL",
        "GOOGLE_MAPS_SIGNING_SECRET",
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "mysql://secret-value")

    with pytest.raises(ValueError, match=f"^{name} is invalid") as raised:
        load_production_settings()

    assert "secret-value" not in str(raised.value)


@pytest.mark.parametrize("url", ["https://", "https://example.com/app", "https://example.com?a=1"])
def test_public_url_must_be_an_origin(monkeypatch, url):
    monkeypatch.setenv("PUBLIC_URL", url)

    with pytest.raises(ValueError, match="PUBLIC_URL is invalid"):
        load_production_settings()


def test_push_and_weather_are_disabled_by_default(identity_http_client):
    adapters = create_adapters(load_production_settings(), identity_http_client)

    assert (adapters.push_sender, adapters.weather_source) == (None, None)


def test_apns_settings_enable_push(monkeypatch, variables, identity_http_client):
    monkeypatch.setenv("APNS_TOPIC", "app.bydusk")
    for suffix in ("TEAM_ID", "KEY_ID", "PRIVATE_KEY"):
        monkeypatch.setenv(f"APNS_{suffix}", variables[f"APPLE_{suffix}"])

    adapters = create_adapters(load_production_settings(), identity_http_client)

    assert isinstance(adapters.push_sender, ApnsPushSender)


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_production_accepts_a_providers_token(production_client, identity_server, provider):
    payload = identity_server.create_session_payload(provider)
    payload["authorization_code"] = APPLE_AUTHORIZATION_CODE

    assert production_client.post("/auth/session", json=payload).status_code == 200


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_production_rejects_a_test_logins_token(production_client, identity_provider, provider):
    payload = identity_provider.create_session_request("Maya", "maya@example.com").model_dump()

    response = production_client.post("/auth/session", json=payload | {"provider": provider})

    assert response.status_code == 401
