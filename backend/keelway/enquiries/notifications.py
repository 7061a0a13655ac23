from keelway.core.i18n import Message, MoneyParameter, _
from keelway.core.status_events import EntityType
from keelway.enquiries.models import Enquiry, EnquiryMessage, EnquiryMessageKind
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission

PREVIEW_LENGTH = 140


def notify_counterparty(
    enquiry: Enquiry, message: EnquiryMessage, sender_name: str, vessel_name: str
) -> None:
    title, body = _describe_message(enquiry, message, sender_name, vessel_name)
    content = NotificationContent(
        kind=f"enquiry.{message.kind}",
        entity_type=EntityType.ENQUIRY,
        entity_id=enquiry.id,
        title=title,
        body=body,
        subject_user_id=message.author_id,
    )
    notify_members(enquiry.get_counterparty_id(message.org_id), Permission.TRADE, content)


def _describe_message(
    enquiry: Enquiry, message: EnquiryMessage, sender_name: str, vessel_name: str
) -> tuple[Message, Message]:
    parameters: dict[str, object] = {
        "sender": sender_name,
        "vessel": vessel_name,
        "text": _build_preview(message.text),
    }
    if quote := enquiry.latest_quote:
        parameters["rate"] = MoneyParameter(quote.rate, quote.currency)
        parameters["quantity"] = quote.quantity_t
    title, body = {
        EnquiryMessageKind.TEXT: (
            _("New enquiry") if message.number == 1 else _("New message"),
            _("{sender}, about {vessel}: {text}"),
        ),
        EnquiryMessageKind.QUOTE: (
            _("New quote"),
            _("{sender} quotes {rate} per tonne for {quantity} t on {vessel}."),
        ),
        EnquiryMessageKind.CARGO_ADDED: (
            _("Cargo added"),
            _("{sender} added a cargo to the enquiry about {vessel}."),
        ),
        EnquiryMessageKind.ACCEPTED: (
            _("Quote accepted"),
            _("{sender} accepted {rate} per tonne for {quantity} t on {vessel}."),
        ),
        EnquiryMessageKind.DECLINED: (
            _("Enquiry declined"),
            _("{sender} declined the enquiry about {vessel}."),
        ),
        EnquiryMessageKind.CLOSED: (
            _("Enquiry closed"),
            _("{sender} closed the enquiry about {vessel}."),
        ),
    }[message.kind]
    return title, Message(body.template, parameters)


def _build_preview(text: str) -> str:
    """Truncate by characters. `textwrap.shorten` drops a text without spaces, such as Chinese."""
    line = " ".join(text.split())
    return line if len(line) <= PREVIEW_LENGTH else f"{line[: PREVIEW_LENGTH - 1]}…"
