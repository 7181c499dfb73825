"""Add case note search text"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    with op.batch_alter_table("case_notes") as batch_op:
        batch_op.add_column(sa.Column("search_text", sa.String(), server_default="", nullable=False))
