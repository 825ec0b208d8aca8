from typing import Literal

from hayani.core.schemas import ApiModel


class Region(ApiModel):
    code: str
    province_code: str
    level: Literal["province", "district"]
    name_ko: str
    name_en: str
    lat: float
    lng: float
    aliases: list[str]
