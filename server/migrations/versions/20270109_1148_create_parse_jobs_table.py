"""create parse jobs table"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "7795fa956fcd"
down_revision = "bbf0b8f1bd6e"


def upgrade() -> None:
    op.create_table(
        "parse_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("pdf", "text", name="parsesource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_key", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "running",
                "done",
                "failed",
                name="parsejobstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "result", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "error",
            sa.Enum(
                "unreadable",
                "too_many_pages",
                "no_resume_content",
                "parse_timeout",
                "parse_unavailable",
                name="parsefailure",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("enqueued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_key"],
            ["media_files.key"],
            name=op.f("fk_parse_jobs_file_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_parse_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parse_jobs")),
        sa.UniqueConstraint("file_key", name=op.f("uq_parse_jobs_file_key")),
    )
    op.create_index(
        op.f("ix_parse_jobs_status_created_at"),
        "parse_jobs",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_parse_jobs_user_id"), "parse_jobs", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_parse_jobs_user_id"), table_name="parse_jobs")
    op.drop_index(op.f("ix_parse_jobs_status_created_at"), table_name="parse_jobs")
    op.drop_table("parse_jobs")
