from datetime import datetime, timedelta
from io import BytesIO
from uuid import uuid4

from sqlalchemy import select

from bydusk.clock import get_current_time
from bydusk.models import Channel, ContactLink, Delivery, DeliveryStatus, TripContact
from tests.factories import create_auth_headers, create_trip_payload


def format_timestamp(clock_time, day_offset=0):
    """Return the API's form of a UTC time such as "14:15" on the day of the tests."""
    instant = datetime.fromisoformat(f"2027-10-09T{clock_time}Z") + timedelta(days=day_offset)
    return f"{instant:%Y-%m-%dT%H:%M:%SZ}"


def create_position_payload(clock_time, **overrides):
    recorded_at = format_timestamp(clock_time)
    return {
        "lat": 46.523,
        "lon": -121.4512,
        "accuracy_m": 8,
        "recorded_at": recorded_at,
    } | overrides


class TravellerClient:
    """Calls the API as one user. Each command gets a new idempotency key unless one is given."""

    def __init__(self, client, session, user):
        self.user = user
        self._client = client
        self._auth_headers = create_auth_headers(session, user)

    def request(self, method, path, headers=None, **options):
        headers = self._auth_headers | (headers or {})
        return self._client.request(method, path, headers=headers, **options)

    def get_json(self, path, **params):
        return self.request("GET", path, params=params).raise_for_status().json()

    def post(self, path, body, idempotency_key=None):
        headers = {"Idempotency-Key": idempotency_key or uuid4().hex}
        return self.request("POST", path, headers, json=body)

    def get_trip(self, trip_id):
        return self.get_json(f"/trips/{trip_id}")

    def start_trip(self, contact_links, **overrides):
        return self.post("/trips", create_trip_payload(contact_links, **overrides))

    def extend_trip(self, trip_id, return_at):
        return self.post(f"/trips/{trip_id}/extend", {"return_at": return_at})

    def check_in(self, trip_id, checked_in_at, idempotency_key=None, **fields):
        body = {"checked_in_at": checked_in_at, **fields}
        return self.post(f"/trips/{trip_id}/checkin", body, idempotency_key)

    def end_trip(self, trip_id, ended_at=None):
        body = {"ended_at": ended_at or get_current_time().isoformat()}
        return self.post(f"/trips/{trip_id}/back", body)

    def cancel_trip(self, trip_id, ended_at=None):
        body = {"ended_at": ended_at or get_current_time().isoformat()}
        return self.post(f"/trips/{trip_id}/cancel", body)

    def delete_trip(self, trip_id):
        return self.request("DELETE", f"/trips/{trip_id}")

    def add_contact(self, trip_id, link):
        return self.post(f"/trips/{trip_id}/contacts", {"contact_link_id": str(link.id)})

    def remove_contact(self, link):
        return self.request("DELETE", f"/contacts/{link.id}")

    def upload_positions(self, trip_id, positions):
        return self.post(f"/trips/{trip_id}/positions", {"positions": positions})

    def upload_photo(self, trip_id, content):
        files = {"photo": ("photo.jpg", content, "image/jpeg")}
        return self.request("PUT", f"/trips/{trip_id}/photo", files=files)


def get_status_path(session, trip_id, link):
    status_token = session.scalar(
        select(TripContact.status_token).filter_by(trip_id=trip_id, contact_link_id=link.id)
    )
    return f"/status/{status_token}"


def get_recipient_names(session, kind, status=DeliveryStatus.SENT):
    """Return the sorted recipients of one kind of email, with "owner" for the traveller."""
    contact_names = session.scalars(
        select(ContactLink.contact_name)
        .select_from(Delivery)
        .outerjoin(ContactLink)
        .where(Delivery.kind == kind, Delivery.status == status, Delivery.channel == Channel.EMAIL)
    )
    return sorted(contact_name or "owner" for contact_name in contact_names)


def get_event_kinds(trip):
    return [event["kind"] for event in trip["events"]]


def get_error(response):
    return response.status_code, response.json()["code"]


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()
