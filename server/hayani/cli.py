"""Operator commands: `python -m hayani.cli --help`. A domain adds its own in commands.py."""

import asyncio

import typer

from hayani.core.database import open_transaction
from hayani.core.discovery import import_domain_modules
from hayani.core.settings import Language

commands = typer.Typer(pretty_exceptions_enable=False)
for command_module in import_domain_modules("commands"):
    commands.add_typer(command_module.commands)


@commands.callback()
def register_models() -> None:
    import_domain_modules("models")


async def import_all_content(*, locale: Language, publish: bool) -> dict[str, int]:
    """Run each domain's starter_content.py and return its number of added rows by module name."""
    async with open_transaction() as session:
        return {
            module.__name__: await module.import_content(session, locale=locale, publish=publish)
            for module in import_domain_modules("starter_content")
        }


@commands.command("import-content")
def import_content(locale: Language = "ko", publish: bool = False) -> None:
    """Load the starter content that is not yet present, as drafts unless --publish is given."""
    row_counts = asyncio.run(import_all_content(locale=locale, publish=publish))
    for module_name, row_count in row_counts.items():
        typer.echo(f"{module_name}: {row_count} added")


if __name__ == "__main__":
    commands()
