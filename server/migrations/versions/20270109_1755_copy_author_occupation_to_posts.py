"""copy author occupation to posts"""

import sqlalchemy as sa
from alembic import op

revision = "b7d41c9e52a6"
down_revision = "4a39a0e0a4cb"

SEARCH_INDEX_NAME = "ix_posts_search_bigrams"
FEED_INDEX_NAME = "ix_posts_author_occupation_created_at_id"


def upgrade() -> None:
    op.add_column("posts", sa.Column("author_occupation", sa.String(40)))
    # Building the search index once is much quicker than updating it for each row.
    op.drop_index(SEARCH_INDEX_NAME)
    op.execute("""
        UPDATE posts SET author_occupation = users.occupation
        FROM users WHERE users.id = posts.author_id
    """)
    op.create_index(
        SEARCH_INDEX_NAME,
        "posts",
        ["search_bigrams"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(FEED_INDEX_NAME, "posts", ["author_occupation", "created_at", "id"])


def downgrade() -> None:
    op.drop_index(FEED_INDEX_NAME)
    op.drop_column("posts", "author_occupation")
