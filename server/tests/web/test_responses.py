import re

import pytest


@pytest.fixture(params=["status_page_path", "owner_page_path", "accepted_invite_path"])
def page_path(request):
    return request.getfixturevalue(request.param)


@pytest.mark.parametrize("path_suffix", ["", "-unknown"])
def test_page_sends_privacy_headers(client, page_path, path_suffix):
    headers = client.get(page_path + path_suffix).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"


def test_page_sends_strict_content_security_policy(client, page_path):
    policy = client.get(page_path).headers["Content-Security-Policy"]

    assert {"default-src 'none'", "frame-ancestors 'none'"} <= set(policy.split("; "))
    assert "'unsafe-" not in policy


def test_page_answers_head_requests(client, page_path):
    assert client.head(page_path).status_code == 200


def test_get_of_a_form_url_redirects_to_its_page(client, page_path):
    response = client.get(f"{page_path}/opt-out", follow_redirects=False)

    assert (response.status_code, response.headers["Location"]) == (303, page_path)


def test_page_escapes_the_traveller_name(client, page_path, maya):
    maya.request("PATCH", "/account", json={"display_name": "<b>Maya & Co"}).raise_for_status()

    html = client.get(page_path).text

    assert "&lt;b&gt;Maya &amp; Co" in html
    assert "<b>" not in html
    assert "&amp;lt;" not in html


def test_error_page_links_back_to_the_page(client, status_page_path):
    response = client.post(f"{status_page_path}/reached", data={"note": "a" * 300_000})

    assert response.status_code == 413
    assert f'href="{status_page_path}">Try again' in response.text


def test_every_icon_on_the_page_has_a_drawing(client, page_path):
    html = client.get(page_path).text

    drawn_icon_ids = set(re.findall(r'<symbol id="([^"]+)"[^>]*><(?!/)', html))
    assert set(re.findall(r'<use href="#([^"]+)"', html)) <= drawn_icon_ids
