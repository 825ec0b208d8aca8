"""Development entry point: `python -m dev --help`. The npm scripts run these commands."""

import asyncio
from typing import Annotated

import typer
import uvicorn

from dev import environment
from dev.event_emitter import serve_events
from dev.isolation import isolate_environment
from dev.mail_sink import serve_mail
from dev.preparation import prepare_services
from hayani import worker
from hayani.core.settings import Language
from hayani.users.commands import change_role
from hayani.users.models import Role

commands = typer.Typer(pretty_exceptions_enable=False)


@commands.callback()
def configure_environment(
    context: typer.Context,
    isolate: Annotated[str, typer.Option(help="Use a disposable database with this suffix.")] = "",
) -> None:
    context.obj = isolate
    if isolate:
        isolate_environment(isolate)
    else:
        environment.create_env_file_if_absent()
        environment.apply_development_defaults()
    environment.DATA_DIRECTORY.mkdir(exist_ok=True)


@commands.command("prepare")
def prepare_database(context: typer.Context, locale: Language = "ko") -> None:
    prepare_services(locale=locale, recreate=bool(context.obj))


@commands.command("grant-admin")
def grant_admin(user_id: str) -> None:
    """The operator's grant-admin command, for an isolated database."""
    asyncio.run(change_role(user_id, Role.ADMIN, is_confirmed=True))


@commands.command("api")
def run_api(reload: bool = False) -> None:
    uvicorn.run(
        "hayani.main:app",
        host=environment.LISTEN_HOST,
        port=environment.API_PORT,
        log_level="warning",
        timeout_keep_alive=600,
        reload=reload,
        reload_dirs=["hayani"] if reload else None,
    )


@commands.command("providers")
def run_mock_providers() -> None:
    uvicorn.run(
        "dev.mock_providers.main:app",
        host=environment.LISTEN_HOST,
        port=environment.MOCK_PROVIDERS_PORT,
        log_level="warning",
    )


@commands.command("worker")
def run_worker() -> None:
    worker.register_tasks()
    worker.run_worker(log_level="WARNING")


@commands.command("beat")
def run_beat() -> None:
    worker.register_tasks()
    worker.run_beat(environment.DATA_DIRECTORY / "beat-schedule", log_level="WARNING")


@commands.command("mail")
def run_mail_sink(context: typer.Context) -> None:
    """Stand-in for the SMTP server: prints each message and saves it under .data/."""
    directory_name = f"mail_{context.obj}" if context.obj else "mail"
    output_directory = environment.DATA_DIRECTORY / directory_name
    output_directory.mkdir(exist_ok=True)
    asyncio.run(serve_mail(environment.MAIL_SINK_PORT, output_directory))


@commands.command("events")
def run_event_emitter(port: int = 8765) -> None:
    """Stand-in for /ws: sends each JSON event typed on standard input to all clients."""
    asyncio.run(serve_events(port))


if __name__ == "__main__":
    commands()
