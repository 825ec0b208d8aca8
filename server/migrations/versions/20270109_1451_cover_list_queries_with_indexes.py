"""cover list queries with indexes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "4a39a0e0a4cb"
down_revision = "3e52c74233c3"

OPEN_ROWS = "status = 'open'"
SCORE_COLUMNS = ["id", "clinic_id", "tag_mask", "posted_at"]
FILTER_COLUMNS = ["job_type", "pay_type", "occupation", "benefits", "search_text"]
# Their search_bigrams column is derived from search_text, and no query reads it.
BIGRAM_TABLES = ["postings", "ebook_picks", "questions"]


def replace_ranking_indexes(included_columns: list[str]) -> None:
    op.drop_index("ix_postings_open_region")
    op.drop_index("ix_postings_open_position")
    op.create_index(
        "ix_postings_open_region",
        "postings",
        ["region"],
        postgresql_include=["lat", "lng", *included_columns],
        postgresql_where=OPEN_ROWS,
    )
    op.create_index(
        "ix_postings_open_position",
        "postings",
        ["lat", "lng"],
        postgresql_include=[*included_columns, "region"],
        postgresql_where=OPEN_ROWS,
    )


def upgrade() -> None:
    op.drop_index("ix_postings_search_bigrams")
    op.drop_index("ix_postings_tags")
    op.drop_index("ix_ebook_picks_topic")
    op.drop_index("ix_reading_list_ebook_id_rating")
    for table_name in BIGRAM_TABLES:
        op.drop_column(table_name, "search_bigrams")

    replace_ranking_indexes(SCORE_COLUMNS + FILTER_COLUMNS)
    op.create_index(
        "ix_applications_posting_id_status",
        "applications",
        ["posting_id", "status"],
        postgresql_include=["created_at", "id"],
    )
    op.create_index(
        "ix_ebook_picks_published_topic",
        "ebook_picks",
        ["topic"],
        postgresql_include=["id", "published_at", "level", "language", "skills"],
        postgresql_where="status = 'published'",
    )
    op.create_index("ix_reading_list_ebook_id", "reading_list", ["ebook_id"])
    op.create_index(
        "ix_reading_list_rated",
        "reading_list",
        ["ebook_id", "rating"],
        postgresql_where="rating IS NOT NULL",
    )


def downgrade() -> None:
    op.drop_index("ix_reading_list_rated")
    op.drop_index("ix_reading_list_ebook_id")
    op.drop_index("ix_ebook_picks_published_topic")
    op.drop_index("ix_applications_posting_id_status")
    replace_ranking_indexes(SCORE_COLUMNS)

    for table_name in BIGRAM_TABLES:
        op.add_column(table_name, sa.Column("search_bigrams", postgresql.ARRAY(sa.Text())))
        op.execute(f"""
            UPDATE {table_name} SET search_bigrams = ARRAY(
                SELECT DISTINCT substr(search_text, start, 2)
                FROM generate_series(1, length(search_text) - 1) AS start
            )
        """)
        op.alter_column(table_name, "search_bigrams", nullable=False)
    op.create_index("ix_reading_list_ebook_id_rating", "reading_list", ["ebook_id", "rating"])
    op.create_index("ix_ebook_picks_topic", "ebook_picks", ["topic"])
    for column_name in ("tags", "search_bigrams"):
        op.create_index(
            f"ix_postings_{column_name}",
            "postings",
            [column_name],
            postgresql_using="gin",
            postgresql_where=OPEN_ROWS,
        )
