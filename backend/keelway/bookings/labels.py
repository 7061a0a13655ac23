"""The names that reports and exports give to a booking's statuses and parties."""

from keelway.bookings.models import BookingRole, BookingStatus
from keelway.core.i18n import _

STATUS_LABELS = {
    BookingStatus.REQUESTED: _("Requested"),
    BookingStatus.CONFIRMED: _("Confirmed"),
    BookingStatus.REJECTED: _("Rejected"),
    BookingStatus.DEPOSIT_PAID: _("Deposit paid"),
    BookingStatus.ACTIVE: _("At sea"),
    BookingStatus.COMPLETED: _("Delivered"),
    BookingStatus.CANCELLED: _("Cancelled"),
}
ROLE_LABELS = {BookingRole.SHIPPER: _("Shipper"), BookingRole.CARRIER: _("Carrier")}
