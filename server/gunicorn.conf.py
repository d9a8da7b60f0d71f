"""gunicorn settings shared by development and production."""

worker_class = "gevent"
worker_connections = 4000
keepalive = 75
graceful_timeout = 5
