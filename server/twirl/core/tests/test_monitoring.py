import logging


def test_readiness_passes_when_postgresql_and_redis_answer(anonymous_client):
    assert anonymous_client.get("/ready").json() == {"status": "ok"}


def test_health_needs_no_database(client):
    assert client.get("/health").status_code == 200


def test_each_response_has_its_own_request_id(client):
    assert client.get("/health")["X-Request-ID"] != client.get("/health")["X-Request-ID"]


def test_request_log_has_the_route_instead_of_the_path(api_client, caplog):
    caplog.set_level(logging.INFO, "twirl")

    api_client.get("/users/ines")

    assert (caplog.records[-1].route, caplog.records[-1].status) == ("users/<handle:handle>", 404)
