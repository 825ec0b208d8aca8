"""create journal and character tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "6286dfa74a60"
down_revision = "1225c86420ea"


def upgrade() -> None:
    op.create_table(
        "characters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("hunger", sa.Integer(), nullable=False),
        sa.Column("hunger_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("affection", sa.Integer(), nullable=False),
        sa.Column("last_fed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_pet_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pet_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_characters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_characters")),
    )
    op.create_table(
        "journal_mutation_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Text(), nullable=False),
        sa.Column("removed_photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_journal_mutation_receipts_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "mutation_id", name=op.f("pk_journal_mutation_receipts")
        ),
    )
    op.create_table(
        "journal_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_journal_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_journal_records")),
        sa.UniqueConstraint(
            "user_id", "revision", name=op.f("uq_journal_records_user_id_revision")
        ),
    )


def downgrade() -> None:
    op.drop_table("journal_records")
    op.drop_table("journal_mutation_receipts")
    op.drop_table("characters")
