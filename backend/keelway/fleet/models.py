from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, Index, Numeric, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from keelway.core.columns import NAME, TONNES
from keelway.core.database import Base, Entity
from keelway.core.shipping import VesselType

METRES = Numeric(5, 2)


class Hold(Entity):
    """A cargo hold or tank. Its id is stable for as long as the vessel keeps its number."""

    __tablename__ = "holds"
    __table_args__ = (UniqueConstraint("vessel_id", "number"),)

    vessel_id: Mapped[str] = mapped_column(ForeignKey("vessels.id"))
    number: Mapped[int]
    capacity_t: Mapped[Decimal] = mapped_column(TONNES)


class Availability(Entity):
    """The dates, both inclusive, on which a vessel is open at a port."""

    __tablename__ = "availabilities"

    vessel_id: Mapped[str] = mapped_column(ForeignKey("vessels.id"), index=True)
    from_date: Mapped[date]
    to_date: Mapped[date]
    open_port: Mapped[str] = mapped_column(String(5))


class Vessel(Entity):
    __tablename__ = "vessels"
    __table_args__ = (UniqueConstraint("org_id", "imo"), Index(None, "org_id", "name"))

    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"))
    name: Mapped[str] = mapped_column(NAME)
    imo: Mapped[str] = mapped_column(String(7))
    type: Mapped[VesselType]
    dwt: Mapped[Decimal] = mapped_column(TONNES)
    loa: Mapped[Decimal | None] = mapped_column(METRES)
    beam: Mapped[Decimal | None] = mapped_column(METRES)
    draft: Mapped[Decimal | None] = mapped_column(METRES)
    built_year: Mapped[int | None]
    flag: Mapped[str | None] = mapped_column(String(2))
    listed: Mapped[bool] = mapped_column(default=False)
    archived_at: Mapped[datetime | None]

    holds: Mapped[list[Hold]] = relationship(order_by=Hold.number, cascade="all, delete-orphan")
    availability: Mapped[list[Availability]] = relationship(
        order_by=Availability.from_date, cascade="all, delete-orphan"
    )

    @property
    def is_archived(self) -> bool:
        return self.archived_at is not None


class VesselParty(Base):
    """Another organization that may see a vessel, as a party to an enquiry."""

    __tablename__ = "vessel_parties"

    vessel_id: Mapped[str] = mapped_column(ForeignKey("vessels.id"), primary_key=True)
    org_id: Mapped[str] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
