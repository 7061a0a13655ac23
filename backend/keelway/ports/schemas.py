from functools import cache
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field

from keelway.core.errors import InvalidValueError
from keelway.core.i18n import _
from keelway.core.pagination import Page, PageQuery
from keelway.core.schemas import ResponseModel
from keelway.ports.catalog import find_port, get_port


def _validate_port_code(value: str) -> str:
    port = find_port(value.replace(" ", "").upper())
    if port is None:
        raise InvalidValueError(_("Choose a port from the list."))
    return port.code


# For requests. Accepts "nlrtm" and "NL RTM"; the value is always a code of the catalog.
PortCode = Annotated[
    str, Field(description="UN/LOCODE", examples=["NLRTM"]), AfterValidator(_validate_port_code)
]


class PortSummary(ResponseModel):
    model_config = ConfigDict(frozen=True)

    code: str
    name: str
    country: str
    lat: float
    lon: float
    time_zone: str


class PortPage(Page[PortSummary]):
    pass


class PortQuery(PageQuery):
    query: str = Field(default="", max_length=100)
    # The catalog never changes while the server runs, so a cursor is an offset.
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{0,6}$")


@cache
def get_port_summary(code: str) -> PortSummary:
    return PortSummary.model_validate(get_port(code))


def _expand_port_code(value: object) -> object:
    return get_port_summary(value) if isinstance(value, str) else value


# For responses. Also accepts the port's code.
PortDetails = Annotated[PortSummary, BeforeValidator(_expand_port_code)]
