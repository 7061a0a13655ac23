from dataclasses import dataclass

from keelway.core.requests import API_PREFIX
from keelway.organizations.access import authenticate_actor
from tests.support.application import call_service, get_app


@dataclass(frozen=True)
class Client:
    """Calls the API, optionally as a user and for an organization. Paths omit the API prefix."""

    token: str | None = None
    user_id: str | None = None
    email: str | None = None
    org_id: str | None = None

    @property
    def actor(self):
        return call_service(authenticate_actor, self.token, self.org_id)

    def send_request(self, method, path, headers=None, **options):
        all_headers = {
            **({"Authorization": f"Bearer {self.token}"} if self.token else {}),
            **({"X-Organization-Id": self.org_id} if self.org_id else {}),
            **(headers or {}),
        }
        test_client = get_app().test_client()
        return test_client.open(API_PREFIX + path, method=method, headers=all_headers, **options)

    def get(self, path, **query):
        return self.send_request("GET", path, query_string=query or None)

    def post(self, path, json=None, **options):
        return self.send_request("POST", path, json=json, **options)

    def put(self, path, json):
        return self.send_request("PUT", path, json=json)

    def patch(self, path, json):
        return self.send_request("PATCH", path, json=json)

    def delete(self, path):
        return self.send_request("DELETE", path)


def get_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.status_code < 300, response.json
    return response.json


def get_error(response):
    return response.status_code, response.json["code"]
