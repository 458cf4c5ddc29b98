from app.jobs.queue import create_redis_client


def test_tls_connection_checks_the_host_name(settings):
    settings.redis_url = "rediss://127.0.0.1"

    connection = create_redis_client(settings).connection_pool.make_connection()

    assert connection.check_hostname is True
