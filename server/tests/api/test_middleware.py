import pytest
from fastapi import Response

from tests.factories import insert_contact_link, insert_trip

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE


@pytest.fixture
def patch_account(client, owner_headers):
    headers = owner_headers | {"Content-Type": "application/json"}
    return lambda body: client.patch("/account", content=body, headers=headers)


def test_body_of_256_kb_is_accepted(patch_account):
    assert patch_account(b"{}".ljust(256 * KILOBYTE)).status_code == 200


def test_body_over_256_kb_is_rejected(patch_account):
    response = patch_account(b"{}".ljust(256 * KILOBYTE + 1))

    assert response.status_code == 413
    assert response.json() == {"code": "payload_too_large", "message": "That’s too large to send."}


def test_chunked_body_over_256_kb_is_rejected(patch_account):
    response = patch_account(iter([b"{}", *[b" " * KILOBYTE] * 256]))

    assert "Content-Length" not in response.request.headers
    assert response.status_code == 413


@pytest.mark.parametrize(("size_mb", "expected_status_code"), [(15, 422), (16, 413)])
def test_photo_reaches_the_decoder_only_up_to_15_mb(
    client, session, owner, owner_headers, size_mb, expected_status_code
):
    trip = insert_trip(session, owner, [])
    files = {"photo": bytes(size_mb * MEGABYTE)}

    response = client.put(f"/trips/{trip.id}/photo", files=files, headers=owner_headers)

    assert response.status_code == expected_status_code


def test_large_response_is_compressed(client, session, owner, owner_headers):
    for _ in range(5):
        insert_contact_link(session, owner)

    assert client.get("/contacts", headers=owner_headers).headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("path", ["/account", "/unknown"])
def test_api_response_is_not_cacheable(client, owner_headers, path):
    assert client.get(path, headers=owner_headers).headers["Cache-Control"] == "no-store"


def test_routes_own_cache_header_is_kept(app, client):
    @app.get("/cacheable")
    def get_cacheable_response():
        return Response(headers={"Cache-Control": "max-age=60"})

    assert client.get("/cacheable").headers["Cache-Control"] == "max-age=60"
