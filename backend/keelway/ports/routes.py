from apiflask import APIBlueprint

from keelway.accounts.access import Identity, require_session
from keelway.core.errors import NotFoundError
from keelway.ports.catalog import find_port
from keelway.ports.schemas import PortPage, PortQuery, PortSummary, get_port_summary
from keelway.ports.search import search_ports

blueprint = APIBlueprint("ports", __name__)


@blueprint.get("/ports")
@require_session
@blueprint.input(PortQuery, "query", arg_name="query")
@blueprint.output(PortPage)
def list_ports(identity: Identity, query: PortQuery) -> PortPage:
    ports = search_ports(query.query)
    start = int(query.cursor or 0)
    end = start + query.limit
    return PortPage(
        items=[get_port_summary(port.code) for port in ports[start:end]],
        next_cursor=str(end) if end < len(ports) else None,
    )


@blueprint.get("/ports/<code>")
@require_session
@blueprint.output(PortSummary)
def get_port(identity: Identity, code: str) -> PortSummary:
    if find_port(code) is None:
        raise NotFoundError
    return get_port_summary(code)
