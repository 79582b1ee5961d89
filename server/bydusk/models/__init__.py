from bydusk.models.base import Base
from bydusk.models.contact_link import INVITE_LIFETIME, ContactLink, ContactState
from bydusk.models.deadline_job import deadline_jobs
from bydusk.models.delivery import Channel, Delivery, DeliveryStatus, NoticeKind
from bydusk.models.position import Position
from bydusk.models.trip import RUNNING_STATES, StartPoint, Trip, TripContact, TripPhoto, TripState
from bydusk.models.trip_event import CONTACT_ACTION_KINDS, EventKind, TripEvent
from bydusk.models.user import Device, ProviderName, User, UserSession

__all__ = [
    "CONTACT_ACTION_KINDS",
    "INVITE_LIFETIME",
    "RUNNING_STATES",
    "Base",
    "Channel",
    "ContactLink",
    "ContactState",
    "Delivery",
    "DeliveryStatus",
    "Device",
    "EventKind",
    "NoticeKind",
    "Position",
    "ProviderName",
    "StartPoint",
    "Trip",
    "TripContact",
    "TripEvent",
    "TripPhoto",
    "TripState",
    "User",
    "UserSession",
    "deadline_jobs",
]
