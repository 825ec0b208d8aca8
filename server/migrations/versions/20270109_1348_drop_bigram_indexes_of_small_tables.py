"""drop bigram indexes of small tables"""

from alembic import op

revision = "c1db72d965b4"
down_revision = "7c41d0be93a5"


def upgrade() -> None:
    op.drop_index(
        op.f("ix_ebook_picks_search_bigrams"), table_name="ebook_picks", postgresql_using="gin"
    )
    op.drop_index(
        op.f("ix_questions_search_bigrams"), table_name="questions", postgresql_using="gin"
    )


def downgrade() -> None:
    op.create_index(
        op.f("ix_questions_search_bigrams"),
        "questions",
        ["search_bigrams"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_ebook_picks_search_bigrams"),
        "ebook_picks",
        ["search_bigrams"],
        unique=False,
        postgresql_using="gin",
    )
