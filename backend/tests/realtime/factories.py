from keelway.core.sockets import socketio
from tests.support.application import get_app


def connect_socket(client):
    return socketio.test_client(get_app(), auth={"token": client.token, "orgId": client.org_id})


def join_voyage(socket, voyage_id):
    """Return the error code of the acknowledgement, or None."""
    return socket.emit("voyage:join", {"voyageId": voyage_id}, callback=True)["error"]


def read_events(socket, name):
    """Return the payloads of the `name` events that arrived since the last call."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == name]
