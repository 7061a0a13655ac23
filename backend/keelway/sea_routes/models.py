from sqlalchemy import JSON, Double, String
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.database import Base


class StoredSeaRoute(Base):
    """A calculated route. Both directions share the row whose `from_port` sorts first."""

    __tablename__ = "sea_routes"

    from_port: Mapped[str] = mapped_column(String(5), primary_key=True)
    to_port: Mapped[str] = mapped_column(String(5), primary_key=True)
    avoid_suez: Mapped[bool] = mapped_column(primary_key=True)
    avoid_panama: Mapped[bool] = mapped_column(primary_key=True)
    method_version: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    waypoints: Mapped[list[list[float]]] = mapped_column(JSON)
    inland_nm: Mapped[float] = mapped_column(Double)
