"""Reads the CSV files in the content directory."""

import csv

from hayani.core.settings import CONTENT_DIRECTORY


def read_content_rows(file_name: str) -> list[dict[str, str]]:
    with (CONTENT_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def split_list_field(value: str) -> list[str]:
    return value.split("|") if value else []
