import asyncio
import smtplib
import ssl
from datetime import timedelta
from email.message import EmailMessage
from ipaddress import ip_address

import pytest
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import SecretStr

from hayani.core.clock import get_current_time
from hayani.notifications.mail_transport import is_permanent_failure, send_message


async def send_sample_message():
    message = EmailMessage()
    message["From"] = message["To"] = "chaewon@example.com"
    await asyncio.to_thread(send_message, message)


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    key = Ed25519PrivateKey.generate()
    name = x509.Name.from_rfc4514_string("CN=Mail sink")
    now, validity = get_current_time(), timedelta(hours=1)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - validity, now + validity)
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, None)
    )
    key_bytes = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path = tmp_path / "certificate.pem"
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_bytes)
    return path


@pytest.fixture(params=["starttls", "tls"])
async def each_tls_mode(request, mail_sink, certificate_path, override_settings):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    mail_sink.starttls_context = context
    async with await mail_sink.start_server(
        0, context if request.param == "tls" else None
    ) as server:
        override_settings(smtp_security=request.param, smtp_port=server.sockets[0].getsockname()[1])
        yield


@pytest.fixture
def login_requirement(mail_sink, override_settings):
    mail_sink.reply_overrides["EHLO"] = "250-localhost\r\n250 AUTH PLAIN"
    override_settings(smtp_username="hayani", smtp_password=SecretStr("password"))


@pytest.mark.usefixtures("each_tls_mode")
async def test_message_is_sent_to_a_trusted_server(received_mail, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    await send_sample_message()

    assert len(received_mail) == 1


@pytest.mark.usefixtures("each_tls_mode")
async def test_untrusted_certificate_is_refused():
    with pytest.raises(ssl.SSLCertVerificationError):
        await send_sample_message()


async def test_starttls_never_falls_back_to_plain_text(override_settings):
    override_settings(smtp_security="starttls")

    with pytest.raises(smtplib.SMTPNotSupportedError):
        await send_sample_message()


@pytest.mark.usefixtures("login_requirement")
async def test_message_is_sent_after_an_accepted_login(mail_sink, received_mail):
    mail_sink.reply_overrides["AUTH"] = "235 Accepted"

    await send_sample_message()

    assert len(received_mail) == 1


@pytest.mark.usefixtures("login_requirement")
async def test_refused_login_is_not_a_permanent_failure(mail_sink):
    mail_sink.reply_overrides["AUTH"] = "535 Invalid credentials"

    with pytest.raises(smtplib.SMTPAuthenticationError) as raised:
        await send_sample_message()

    assert not is_permanent_failure(raised.value)
