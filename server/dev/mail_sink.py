"""An SMTP listener on loopback that accepts every message and forwards none."""

import asyncio
import ssl
from collections.abc import Callable
from contextlib import closing
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from time import time_ns


async def read_message(reader: asyncio.StreamReader) -> EmailMessage:
    lines = []
    while (line := await reader.readuntil(b"\r\n")) != b".\r\n":
        lines.append(line.removeprefix(b"."))
    return message_from_bytes(b"".join(lines), policy=policy.default)


def get_message_text(message: EmailMessage, subtype: str = "plain") -> str:
    return message.get_body([subtype]).get_content()


@dataclass
class MailSink:
    on_message: Callable[[EmailMessage], None]
    # Replaces the reply to a command, such as {"RCPT": "451 Try again later"}.
    reply_overrides: dict[str, str] = field(default_factory=dict)
    # STARTTLS is offered only if this is set.
    starttls_context: ssl.SSLContext | None = None

    async def start_server(
        self, port: int, tls_context: ssl.SSLContext | None = None
    ) -> asyncio.Server:
        return await asyncio.start_server(self.serve_connection, "127.0.0.1", port, ssl=tls_context)

    async def serve_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        def send_reply(reply: str) -> None:
            writer.write(f"{reply}\r\n".encode())

        with closing(writer):
            send_reply("220 localhost")
            while line := await reader.readline():
                command = line.decode(errors="replace").strip().partition(" ")[0].upper()
                if command in self.reply_overrides:
                    send_reply(self.reply_overrides[command])
                elif command == "EHLO" and self.starttls_context:
                    send_reply("250-localhost\r\n250 STARTTLS")
                elif command == "STARTTLS" and self.starttls_context:
                    send_reply("220 Ready")
                    await writer.start_tls(self.starttls_context)
                elif command == "DATA":
                    send_reply("354 End the message with a period")
                    self.on_message(await read_message(reader))
                    send_reply("250 Accepted")
                else:
                    send_reply("221 Closing" if command == "QUIT" else "250 OK")


async def serve_mail(port: int, output_directory: Path) -> None:
    """Print each message and save it in output_directory as an .eml file."""

    def store_message(message: EmailMessage) -> None:
        path = output_directory / f"{time_ns()}.eml"
        path.write_bytes(message.as_bytes())
        print(f"To {message['To']}: {message['Subject']} ({path})\n{get_message_text(message)}")

    server = await MailSink(store_message).start_server(port)
    await server.serve_forever()
