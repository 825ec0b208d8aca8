"""add clinic review and posting reports"""

import sqlalchemy as sa
from alembic import op

revision = "bbf0b8f1bd6e"
down_revision = "b876619adbec"


def upgrade() -> None:
    op.create_table(
        "posting_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("posting_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "false_terms",
                "discrimination",
                "already_filled",
                "scam",
                "other",
                name="postingreportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "upheld",
                "dismissed",
                "superseded",
                name="postingreportstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["posting_id"],
            ["postings.id"],
            name=op.f("fk_posting_reports_posting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["users.id"],
            name=op.f("fk_posting_reports_reporter_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posting_reports")),
        sa.UniqueConstraint(
            "posting_id", "reporter_id", name=op.f("uq_posting_reports_posting_id_reporter_id")
        ),
    )
    op.create_index(
        op.f("ix_posting_reports_reporter_id"), "posting_reports", ["reporter_id"], unique=False
    )
    op.create_index(
        op.f("ix_posting_reports_status_created_at_id"),
        "posting_reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.add_column(
        "applications", sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(
        "ix_applications_awaiting_reminder",
        "applications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'submitted' AND reminded_at IS NULL"),
    )
    op.add_column("clinics", sa.Column("certificate_key", sa.Uuid(), nullable=True))
    op.add_column(
        "clinics", sa.Column("review_reason", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "clinics",
        sa.Column(
            "submitted_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
    )
    op.add_column("clinics", sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True))
    op.create_index(
        op.f("ix_clinics_certificate_key"), "clinics", ["certificate_key"], unique=False
    )
    op.create_index(
        op.f("ix_clinics_status_submitted_at_id"),
        "clinics",
        ["status", "submitted_at", "id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_clinics_certificate_key"),
        "clinics",
        "media_files",
        ["certificate_key"],
        ["key"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_clinics_certificate_key"), "clinics", type_="foreignkey")
    op.drop_index(op.f("ix_clinics_status_submitted_at_id"), table_name="clinics")
    op.drop_index(op.f("ix_clinics_certificate_key"), table_name="clinics")
    op.drop_column("clinics", "reviewed_at")
    op.drop_column("clinics", "submitted_at")
    op.drop_column("clinics", "review_reason")
    op.drop_column("clinics", "certificate_key")
    op.drop_index(
        "ix_applications_awaiting_reminder",
        table_name="applications",
        postgresql_where=sa.text("status = 'submitted' AND reminded_at IS NULL"),
    )
    op.drop_column("applications", "reminded_at")
    op.drop_index(op.f("ix_posting_reports_status_created_at_id"), table_name="posting_reports")
    op.drop_index(op.f("ix_posting_reports_reporter_id"), table_name="posting_reports")
    op.drop_table("posting_reports")
