"""gunicorn settings shared by development and production."""

import gc

import gevent
from gunicorn.http import Request
from gunicorn.workers.base import Worker

worker_class = "gevent"
worker_connections = 4000
keepalive = 75
graceful_timeout = 5

# Each socket has several greenlets, and each would keep a copy of the stack that spawned it.
gevent.config.track_greenlet_tree = False


def post_worker_init(worker: Worker) -> None:
    """Exclude the loaded application from garbage collection, which pauses every request."""
    gc.collect()
    gc.freeze()


def pre_request(worker: Worker, request: Request) -> None:
    """Decline WebSocket compression: its state takes 100 kB per socket, and events are small."""
    request.headers = [item for item in request.headers if item[0] != "SEC-WEBSOCKET-EXTENSIONS"]
