"""create ebook tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "cae6bc37deee"
down_revision = "6286dfa74a60"


def upgrade() -> None:
    op.create_table(
        "ebook_collections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("ebook_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("starter_key", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ebook_collections")),
        sa.UniqueConstraint("starter_key", name=op.f("uq_ebook_collections_starter_key")),
    )
    op.create_table(
        "ebook_picks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("publisher", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=True),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("learning_points", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("cover_key", sa.Uuid(), nullable=True),
        sa.Column(
            "topic",
            sa.Enum(
                "periodontics",
                "prevention",
                "infection_control",
                "radiology",
                "claims",
                "anatomy",
                "materials",
                "restorative",
                "orthodontics",
                "paediatrics",
                "surgery",
                "medicine",
                "public_health",
                name="studytopic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "level",
            sa.Enum(
                "beginner",
                "intermediate",
                "advanced",
                name="ebooklevel",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("ko", "en", name="ebooklanguage", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_free", sa.Boolean(), nullable=False),
        sa.Column("skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("keywords", sa.Text(), nullable=False),
        sa.Column("recommender", sa.Text(), nullable=False),
        sa.Column("recommendation", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "published",
                "unpublished",
                name="ebookstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("open_count", sa.Integer(), nullable=False),
        sa.Column("starter_key", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("search_bigrams", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_key"], ["media_files.key"], name=op.f("fk_ebook_picks_cover_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ebook_picks")),
        sa.UniqueConstraint("starter_key", name=op.f("uq_ebook_picks_starter_key")),
    )
    op.create_index(
        op.f("ix_ebook_picks_created_at_id"), "ebook_picks", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_ebook_picks_search_bigrams"),
        "ebook_picks",
        ["search_bigrams"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_ebook_picks_skills"),
        "ebook_picks",
        ["skills"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_ebook_picks_status_published_at_id"),
        "ebook_picks",
        ["status", "published_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_ebook_picks_topic"), "ebook_picks", ["topic"], unique=False)
    op.create_table(
        "broken_link_reports",
        sa.Column("ebook_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ebook_id"],
            ["ebook_picks.id"],
            name=op.f("fk_broken_link_reports_ebook_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_broken_link_reports_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("ebook_id", "user_id", name=op.f("pk_broken_link_reports")),
    )
    op.create_table(
        "featured_ebook",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("ebook_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_featured_ebook_single_row")),
        sa.ForeignKeyConstraint(
            ["ebook_id"],
            ["ebook_picks.id"],
            name=op.f("fk_featured_ebook_ebook_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_featured_ebook")),
    )
    op.create_table(
        "reading_list",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ebook_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "want_to_read",
                "reading",
                "finished",
                name="readingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("partial_progress_percent", sa.Integer(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["ebook_id"], ["ebook_picks.id"], name=op.f("fk_reading_list_ebook_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reading_list_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "ebook_id", name=op.f("pk_reading_list")),
    )
    op.create_index(
        op.f("ix_reading_list_ebook_id_rating"),
        "reading_list",
        ["ebook_id", "rating"],
        unique=False,
    )
    op.create_table(
        "reading_notes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ebook_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("page", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "ebook_id"],
            ["reading_list.user_id", "reading_list.ebook_id"],
            name=op.f("fk_reading_notes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "ebook_id", "id", name=op.f("pk_reading_notes")),
    )


def downgrade() -> None:
    op.drop_table("reading_notes")
    op.drop_index(op.f("ix_reading_list_ebook_id_rating"), table_name="reading_list")
    op.drop_table("reading_list")
    op.drop_table("featured_ebook")
    op.drop_table("broken_link_reports")
    op.drop_index(op.f("ix_ebook_picks_topic"), table_name="ebook_picks")
    op.drop_index(op.f("ix_ebook_picks_status_published_at_id"), table_name="ebook_picks")
    op.drop_index(op.f("ix_ebook_picks_skills"), table_name="ebook_picks", postgresql_using="gin")
    op.drop_index(
        op.f("ix_ebook_picks_search_bigrams"), table_name="ebook_picks", postgresql_using="gin"
    )
    op.drop_index(op.f("ix_ebook_picks_created_at_id"), table_name="ebook_picks")
    op.drop_table("ebook_picks")
    op.drop_table("ebook_collections")
