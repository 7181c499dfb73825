from typing import Literal

from rosella.schemas import Schema


class HealthResponse(Schema):
    status: Literal["ok"]
