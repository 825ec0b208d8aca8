"""create deleted accounts table"""

import sqlalchemy as sa
from alembic import op

revision = "016cbddbd24b"
down_revision = "c1db72d965b4"


def upgrade() -> None:
    op.create_table(
        "deleted_accounts",
        sa.Column("user_id_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("user_id_hash", name=op.f("pk_deleted_accounts")),
    )


def downgrade() -> None:
    op.drop_table("deleted_accounts")
