from hayani.core.schemas import ApiModel


class ReviewQueueSizes(ApiModel):
    clinics: int
    posting_reports: int
    community_reports: int
    broken_links: int
