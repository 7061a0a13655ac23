import pytest
from celery import Celery
from redis import Redis

from system_tests.support.client import Client, create_admin, generate_email, wait_for_code
from system_tests.support.cluster import get_readiness
from system_tests.support.processes import wait_until


def test_mail_outage_delays_the_code_and_loses_nothing(cluster):
    email, client = generate_email(), Client(cluster)
    cluster.smtp.stop()
    client.fetch_json("POST", "/auth/codes", {"email": email})
    wait_until(lambda: cluster.execute_sql("SELECT 1 FROM outbox_messages WHERE attempt_count > 0"))

    cluster.smtp.start()

    credentials = {"email": email, "code": wait_for_code(cluster, email)}
    assert client.fetch_json("POST", "/auth/sessions", credentials)["user"]["email"] == email


def test_api_answers_503_while_mysql_is_down(cluster):
    admin = create_admin(cluster)

    cluster.mysql.kill()

    responses = [admin.send_once(cluster.apis[0], "GET", "/vessels") for _ in range(3)]
    assert [response.status_code for response in responses] == [503] * 3


def test_write_succeeds_while_redis_is_down(cluster):
    cluster.redis.kill()

    body = {"email": generate_email()}
    response = Client(cluster).send_once(cluster.apis[0], "POST", "/auth/codes", body)

    assert response.status_code == 204


def test_worker_with_unacknowledged_tasks_survives_a_redis_restart(cluster):
    redis_url, email = cluster.environment["REDIS_URL"], generate_email()
    # The worker holds a delayed task unacknowledged, as it does a backlog.
    with Celery(broker=redis_url) as celery:
        celery.send_task("keelway.core.outbox.deliver_messages", [[]], countdown=600)
    wait_until(lambda: Redis.from_url(redis_url).llen("celery") == 0)

    cluster.redis.kill()
    cluster.redis.start()

    Client(cluster).fetch_json("POST", "/auth/codes", {"email": email})
    assert wait_for_code(cluster, email)


@pytest.mark.parametrize("dependency", ["mysql", "redis"])
def test_api_is_not_ready_without_a_dependency(cluster, dependency):
    getattr(cluster, dependency).kill()

    assert get_readiness(cluster.apis[0]) == 503
