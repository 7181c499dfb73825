"""Add the offer eligibility flag"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column(
        "cover_offers",
        sa.Column("is_worker_eligible", sa.Boolean(), server_default=sa.true(), nullable=False),
    )
