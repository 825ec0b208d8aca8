from hayani.core.errors import ConflictError


class FeedCooldownError(ConflictError):
    code = "feed_cooldown"


class PetLimitError(ConflictError):
    code = "pet_limit_reached"
