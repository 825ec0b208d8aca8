import pytest

from dev.mail_sink import MailSink


@pytest.fixture
def received_mail():
    return []


@pytest.fixture(autouse=True)
async def mail_sink(database, received_mail, override_settings):
    """A real SMTP listener on a free loopback port, which appends to received_mail."""
    sink = MailSink(received_mail.append)
    async with await sink.start_server(0) as server:
        host, port = server.sockets[0].getsockname()
        override_settings(smtp_host=host, smtp_port=port, smtp_security="none", smtp_username=None)
        yield sink
