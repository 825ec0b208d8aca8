"""Finds the routers, models and tasks of all domain packages by file name."""

from importlib import import_module
from pathlib import Path
from types import ModuleType

PACKAGE_DIRECTORY = Path(__file__).resolve().parents[1]


def import_domain_modules(suffix: str) -> list[ModuleType]:
    """Import hayani/<domain>/*<suffix>.py, such as router.py and admin_router.py."""
    paths = sorted(PACKAGE_DIRECTORY.glob(f"*/*{suffix}.py"))
    return [import_module(f"hayani.{path.parent.name}.{path.stem}") for path in paths]
