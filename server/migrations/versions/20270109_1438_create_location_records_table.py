"""create location records table"""

import sqlalchemy as sa
from alembic import op

revision = "3e52c74233c3"
down_revision = "016cbddbd24b"


def upgrade() -> None:
    op.create_table(
        "location_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum("saved", "used", name="locationaction", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_records")),
    )
    op.create_index(
        op.f("ix_location_records_user_id"), "location_records", ["user_id"], unique=False
    )
    op.add_column("users", sa.Column("location_used_on", sa.Date(), nullable=True))


def downgrade() -> None:
    op.drop_column("users", "location_used_on")
    op.drop_index(op.f("ix_location_records_user_id"), table_name="location_records")
    op.drop_table("location_records")
