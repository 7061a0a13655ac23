import re
from dataclasses import dataclass, replace
from itertools import cycle
from uuid import uuid4

import requests

from system_tests.support.cluster import Cluster
from system_tests.support.processes import wait_until

# What the TLS proxy adds.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


@dataclass(frozen=True)
class Client:
    cluster: Cluster
    token: str = ""
    org_id: str = ""

    def send_once(self, server, method, path, body=None, idempotency_key=None):
        headers = PROXY_HEADERS | {
            "Authorization": f"Bearer {self.token}",
            "X-Organization-Id": self.org_id,
            "Idempotency-Key": idempotency_key,
        }
        url = f"http://127.0.0.1:{server.port}/api/v1{path}"
        return requests.request(method, url, json=body, headers=headers, timeout=30)

    def send_request(self, method, path, body=None):
        """Retry on alternating API processes, with one Idempotency-Key, until one answers."""
        idempotency_key = uuid4()
        first_index = idempotency_key.int % len(self.cluster.apis)
        servers = cycle(self.cluster.apis[first_index:] + self.cluster.apis[:first_index])

        def attempt_request():
            try:
                response = self.send_once(next(servers), method, path, body, idempotency_key.hex)
            except requests.RequestException:
                return []
            return [] if response.status_code == 503 else [response]

        return wait_until(attempt_request)[0]

    def fetch_json(self, method, path, body=None):
        response = self.send_request(method, path, body)
        assert response.ok, (path, response.status_code, response.text)
        return response.json() if response.content else None


def generate_email():
    return f"{uuid4().hex}@users.example"


def wait_for_code(cluster, email):
    return re.search(r"\d{6}", wait_until(lambda: cluster.smtp.list_texts(email))[0]).group()


def create_admin(cluster):
    """Sign in through real mail, and create a verified organization."""
    email, client = generate_email(), Client(cluster)
    client.fetch_json("POST", "/auth/codes", {"email": email})
    credentials = {"email": email, "code": wait_for_code(cluster, email)}
    client = replace(
        client, token=client.fetch_json("POST", "/auth/sessions", credentials)["token"]
    )
    body = {"name": "Heron Bulk Lines", "type": "owner", "country": "GR"}
    org_id = client.fetch_json("POST", "/organizations", body)["id"]
    cluster.execute_sql(
        "UPDATE organizations SET verification_status = 'verified' WHERE id = :id", id=org_id
    )
    return replace(client, org_id=org_id)
