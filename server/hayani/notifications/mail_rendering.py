"""Builds a message from mail_templates/. A template sets `subject` and renders the text body."""

from email.message import EmailMessage
from email.policy import SMTP
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from hayani.core.clock import get_current_time
from hayani.core.settings import get_settings
from hayani.notifications.models import OutgoingMail

# Korean text is encoded, so that the SMTP server need not support 8BITMIME.
SEVEN_BIT_POLICY = SMTP.clone(cte_type="7bit")

templates = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "mail_templates"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
)


def render_message(mail: OutgoingMail) -> EmailMessage:
    template = templates.get_template(f"{mail.language}/{mail.template}.txt")
    content = template.make_module(mail.parameters)
    subject = vars(content)["subject"]
    text = str(content).strip()
    html = templates.get_template("layout.html").render(
        language=mail.language, subject=subject, paragraphs=text.split("\n\n")
    )

    message = EmailMessage(SEVEN_BIT_POLICY)
    message["From"] = get_settings().mail_sender
    message["To"] = mail.address
    message["Subject"] = subject
    message["Date"] = get_current_time()
    # Every attempt has the same Message-ID, by which a receiver can discard a repeat.
    message["Message-ID"] = f"<{mail.id}@{message['From'].addresses[0].domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text)
    message.add_alternative(html, subtype="html")
    return message
