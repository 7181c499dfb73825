"""Add offered times and the time off flag"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("cover_offers", sa.Column("start", sa.String()))
    op.add_column("cover_offers", sa.Column("end", sa.String()))
    op.execute(
        'UPDATE cover_offers SET (start, "end") = '
        '(SELECT start, "end" FROM shifts WHERE shifts.id = cover_offers.shift_id)'
    )
    with op.batch_alter_table("cover_offers") as batch_op:
        batch_op.alter_column("start", nullable=False)
        batch_op.alter_column("end", nullable=False)
        batch_op.drop_index("ix_cover_offers_shift_id")
        batch_op.drop_index("ix_cover_offers_worker_id_sent_at")
        batch_op.create_index("ix_cover_offers_shift_id_worker_id", ["shift_id", "worker_id"])
        batch_op.create_index("ix_cover_offers_worker_id_end", ["worker_id", "end"])

    op.create_index("ix_time_off_org_id_to_date", "time_off", ["org_id", "to_date"])
    op.add_column(
        "unavailabilities", sa.Column("is_time_off", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
