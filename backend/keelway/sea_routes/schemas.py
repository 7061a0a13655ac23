from pydantic import Field

from keelway.core.schemas import RequestModel, ResponseModel
from keelway.ports.schemas import PortCode


class SeaRouteQuery(RequestModel):
    from_port: PortCode
    to_port: PortCode
    avoid_suez: bool = False
    avoid_panama: bool = False


class SeaRouteResponse(ResponseModel):
    waypoints: list[tuple[float, float]] = Field(
        description="[lat, lon] pairs joined by great circles, both ports included"
    )
    distance_nm: float
    inland_nm: float = Field(
        description="The part of distanceNm that is a straight line to a river or lake port"
    )
