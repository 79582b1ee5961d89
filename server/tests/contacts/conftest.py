import pytest

from bydusk.models import ContactState
from tests.factories import insert_contact_link


@pytest.fixture
def post_contact(client, owner_headers):
    def post(contact_email="sam@example.com"):
        payload = {"contact_name": "Sam", "contact_email": contact_email}
        return client.post("/contacts", json=payload, headers=owner_headers)

    return post


@pytest.fixture
def get_contacts(client, owner_headers):
    return lambda: client.get("/contacts", headers=owner_headers).json()


@pytest.fixture
def resend_invite(client, owner_headers):
    return lambda link_id: client.post(f"/contacts/{link_id}/resend", headers=owner_headers)


@pytest.fixture
def remove_contact(client, owner_headers):
    return lambda link_id: client.delete(f"/contacts/{link_id}", headers=owner_headers)


@pytest.fixture
def invited_link(session, owner):
    return insert_contact_link(
        session, owner, contact_email="sam@example.com", state=ContactState.INVITED
    )


@pytest.fixture
def invite_path(invited_link):
    return f"/invites/{invited_link.invite_token}"
