"""Index shifts for the cover board"""

from alembic import op

revision = "53275c6b5d9f"
down_revision = "cfb47b16ec96"


def upgrade() -> None:
    op.create_index("ix_shifts_org_id_status_start", "shifts", ["org_id", "status", "start"])
