from datetime import timedelta

from dev.demo.context import Demo, set_clock_back
from keelway.core.clock import get_now
from keelway.enquiries.creation import start_enquiry
from keelway.enquiries.messages import decline_enquiry, send_message
from keelway.enquiries.models import Enquiry
from keelway.enquiries.quotes import send_quote
from keelway.enquiries.schemas import EnquiryRequest, QuoteRequest
from keelway.enquiries.views import build_quote_defaults

# Each reply is the sender's key, and a rate to quote or a text to send.
Reply = tuple[str, float | str]

REPLY_DELAY = timedelta(minutes=18)
QUOTE_VALIDITY = timedelta(days=2)

# The trade, the hours since the start, the first message and the replies.
# fmt: off
THREADS: list[tuple[str, int, tuple[str, str], list[Reply]]] = [
    ("Silver Meridian", 27, ("fairlead", "Firm cargo: 50,000 t corn, New Orleans to Chiba."),
     [("meridian", 49.25), ("fairlead", 47.8)]),
    ("Selat Pearl", 22, ("selat", "Selat Pearl is open in Balikpapan for your coal."),
     [("selat", 14.1), ("ferrovale", 13.6)]),
    ("Baltic Heron, later", 9, ("heron", "Baltic Heron can lift your soybean meal in Santos."),
     [("heron", 31.0), ("granaria", "Close, but our buyer caps freight."), ("granaria", 30.25)]),
    ("Cape Meridian", 7, ("meridian", "Cape Meridian has space for your citrus pulp."),
     [("meridian", 27.4)]),
    ("Selat Star", 6, ("nusa", "Can you take 3,200 t plywood under deck?"), []),
    ("Ionian Heron", 5, ("ferrovale", "The coils weigh up to 24 t each. Can her cranes lift them?"),
     []),
    ("Atlantic Heron", 2, ("granaria", "Can you take 60,000 t soybeans Santos–Qingdao?"),
     [("heron", 38.4), ("granaria", "We can do $36.50 with 5% deposit."), ("heron", 37.15)]),
]
# fmt: on


def seed_enquiries(demo: Demo) -> None:
    with set_clock_back(timedelta(days=3)):
        first_message = ("granaria", "Could she load our corn a week earlier?")
        declined = _start_thread(demo, "Andean Heron, later", first_message)
        decline_enquiry(demo.admins["heron"], declined.id)

    for key, hours, first_message, replies in THREADS:
        age = timedelta(hours=hours)
        with set_clock_back(age):
            enquiry = _start_thread(demo, key, first_message)
        for number, reply in enumerate(replies, start=1):
            with set_clock_back(age - number * REPLY_DELAY):
                _send_reply(demo, enquiry, reply)


def _start_thread(demo: Demo, key: str, first_message: tuple[str, str]) -> Enquiry:
    sender_key, text = first_message
    body = EnquiryRequest(
        voyage_id=demo.voyages[key].id, cargo_order_id=demo.cargo_orders[key].id, text=text
    )
    return start_enquiry(demo.admins[sender_key], body)


def _send_reply(demo: Demo, enquiry: Enquiry, reply: Reply) -> None:
    sender_key, content = reply
    sender = demo.admins[sender_key]
    if isinstance(content, str):
        send_message(sender, enquiry.id, content)
        return
    expires_at = get_now().replace(minute=0, second=0, microsecond=0) + QUOTE_VALIDITY
    defaults = build_quote_defaults(sender, enquiry)
    terms = dict(defaults) | {"rate": content, "expires_at": expires_at}
    send_quote(sender, enquiry.id, QuoteRequest.model_validate(terms))
