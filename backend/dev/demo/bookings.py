from datetime import timedelta

from dev.demo.context import Demo, set_clock_back
from dev.demo.wallet import fund_wallet
from keelway.bookings.cancellation import cancel_booking, reject_booking
from keelway.bookings.confirmation import confirm_booking, pay_deposit
from keelway.bookings.creation import create_voyage_booking
from keelway.bookings.models import Booking
from keelway.wallet.wallets import get_balance

CONFIRMATION_DELAY = timedelta(hours=3, minutes=20)
PAYMENT_DELAY = timedelta(hours=19, minutes=5)


def seed_bookings(demo: Demo) -> None:
    """Book some of the trades whose laycan is ahead. The others stay open, for users to book."""
    rejections = {
        "Andean Heron": "The vessel can’t make Rosario’s draft with this quantity.",
        "Selat Borneo 301": "The barge is due for a survey that week.",
    }
    for key, remark in rejections.items():
        booking = create_requested_booking(demo, key, timedelta(days=4, hours=21))
        with set_clock_back(timedelta(days=4, hours=15)):
            reject_booking(demo.get_admin(booking.carrier_org_id), booking.id, remark)

    for key in ("Atlantic Heron, later", "Selat Star"):
        booking = create_paid_booking(demo, key, timedelta(days=4, hours=18))
        with set_clock_back(timedelta(days=2, hours=6)):
            shipper = demo.get_admin(booking.shipper_org_id)
            cancel_booking(shipper, booking.id, "Our buyer postponed the contract.")

    for key in ("Aegean Heron", "Selat Breeze", "Tropic Meridian"):
        create_paid_booking(demo, key, timedelta(days=3, hours=20))
    for key in ("Selat Borneo 301, later", "Corvo Delphi", "Coral Heron"):
        create_confirmed_booking(demo, key, timedelta(hours=34))
    for key in ("Selat Breeze, later", "Fjord Meridian", "Nordic Heron"):
        create_requested_booking(demo, key, timedelta(hours=2, minutes=10))


def create_requested_booking(demo: Demo, key: str, age: timedelta) -> Booking:
    """Request the whole cargo order of the trade `key` on its voyage, `age` ago."""
    order = demo.cargo_orders[key]
    with set_clock_back(age):
        booking = demo.bookings[key] = create_voyage_booking(
            demo.get_admin(order.org_id), demo.voyages[key].id, order.id, order.remaining_t
        )
    return booking


def create_confirmed_booking(demo: Demo, key: str, age: timedelta) -> Booking:
    booking = create_requested_booking(demo, key, age)
    with set_clock_back(age - CONFIRMATION_DELAY):
        return confirm_booking(demo.get_admin(booking.carrier_org_id), booking.id)


def create_paid_booking(demo: Demo, key: str, age: timedelta) -> Booking:
    """Request `age` ago, then confirm and pay within a day. A short wallet is topped up."""
    booking = create_confirmed_booking(demo, key, age)
    shipper = demo.get_admin(booking.shipper_org_id)
    with set_clock_back(age - PAYMENT_DELAY):
        if get_balance(shipper.org_id, booking.currency) < booking.deposit_amount:
            fund_wallet(shipper, booking.deposit_amount, booking.currency)
        return pay_deposit(shipper, booking.id)
