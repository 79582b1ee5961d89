from datetime import datetime
from enum import StrEnum
from typing import Literal

from pydantic import BaseModel, Field


class HealthCheck(StrEnum):
    DATABASE = "database"
    WORKER = "worker"
    DELIVERY_BACKLOG = "delivery_backlog"
    SMTP_LOGIN = "smtp_login"
    SMTP_RELAY = "smtp_relay"


class HealthResponse(BaseModel):
    status: Literal["ok", "failing"]
    failed_checks: list[HealthCheck]
    last_iteration_at: datetime = Field(description="Of the worker in the answering process.")
