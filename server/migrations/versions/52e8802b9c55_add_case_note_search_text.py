"""Add case note search text"""

import sqlalchemy as sa
from alembic import op

revision = "52e8802b9c55"
down_revision = "eaa75544a48a"


def upgrade() -> None:
    with op.batch_alter_table("case_notes") as batch_op:
        batch_op.add_column(sa.Column("search_text", sa.String(), server_default="", nullable=False))
