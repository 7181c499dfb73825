"""Index shifts for the cover board"""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_index("ix_shifts_org_id_status_start", "shifts", ["org_id", "status", "start"])
