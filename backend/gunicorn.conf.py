"""Defaults for the API and socket processes. Command-line options override them."""

bind = "127.0.0.1:8000"
worker_class = "gthread"
# Below SQLAlchemy's pool size of 5, so that no request waits for a connection.
threads = 4
# Applies to the gevent socket process, which the default would stop at 1,000 sockets.
worker_connections = 10_000
# Longer than a proxy's usual idle timeout of 60 seconds, so that the proxy closes first.
keepalive = 75
