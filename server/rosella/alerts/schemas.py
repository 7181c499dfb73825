from datetime import datetime

from pydantic import Field

from rosella.fields import Id
from rosella.schemas import ListResponse, Schema


class MarkAlertsReadRequest(Schema):
    """Without `ids`, every alert of the user is marked."""

    ids: list[Id] | None = Field(default=None, max_length=500)


class AlertResponse(Schema):
    id: str
    user_id: str
    # Not an enum, so that an older app can parse a feed with a newer kind.
    kind: str
    ref_id: str
    title: str
    body: str
    read: bool
    created_at: datetime


class UnreadCountResponse(Schema):
    unread_count: int


class AlertListResponse(ListResponse, UnreadCountResponse):
    items: list[AlertResponse]
