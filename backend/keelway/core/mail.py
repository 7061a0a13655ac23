from keelway.core.i18n import SOURCE_LANGUAGE, Message
from keelway.core.mail_html import render_mail_html
from keelway.core.outbox import enqueue_message, register_outbox_handler
from keelway.integrations.registry import get_integrations


def enqueue_mail(
    recipient: str, language: str, subject: Message, text: Message, user_id: str | None = None
) -> None:
    # A line break in a user's text would otherwise end the Subject header.
    single_line_subject = " ".join(subject.render(language).split())
    payload = {
        "recipient": recipient,
        "subject": single_line_subject,
        "text": text.render(language),
        "language": language,
    }
    enqueue_message("mail", payload, user_id)


@register_outbox_handler("mail")
def deliver_mail(recipient: str, subject: str, text: str, language: str = SOURCE_LANGUAGE) -> None:
    html = render_mail_html(subject, text, language)
    get_integrations().mail_sender.send_mail(recipient, subject, text, html)
