"""Celery processes: `python -m hayani.worker worker` and `python -m hayani.worker beat`."""

import gc
from pathlib import Path

import typer
from celery.signals import setup_logging

from hayani.core.discovery import import_domain_modules
from hayani.core.log_configuration import configure_logging
from hayani.core.task_queue import celery_app

commands = typer.Typer(pretty_exceptions_enable=False)


def configure_celery_logging(loglevel: int, **_: object) -> None:
    configure_logging(loglevel)


setup_logging.connect(configure_celery_logging)


@commands.callback()
def register_tasks() -> None:
    import_domain_modules("models")
    import_domain_modules("tasks")


@commands.command("worker")
def run_worker(concurrency: int = 2, log_level: str = "INFO") -> None:
    """Run queued tasks. The pool is prefork because PDFium is not thread-safe."""
    # A collection in a pool process would otherwise copy the pages that it shares with its parent.
    gc.freeze()
    celery_app.Worker(
        pool="prefork", concurrency=concurrency, loglevel=log_level, quiet=True
    ).start()


@commands.command("beat")
def run_beat(schedule_path: Path = Path("celerybeat-schedule"), log_level: str = "INFO") -> None:
    """Queue periodic tasks. A deployment runs exactly one beat process."""
    celery_app.Beat(schedule=str(schedule_path), loglevel=log_level, quiet=True).run()


if __name__ == "__main__":
    commands()
