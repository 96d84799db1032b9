"""gunicorn settings. gunicorn itself reads `PORT` and `WEB_CONCURRENCY`.

Do not import `tailboard` here or set `preload_app`: gevent must patch the standard library first.
"""

import gc
from functools import partial

from psycogreen.gevent import gevent_wait_callback
from psycopg2.extensions import set_wait_callback

# libpq ignores `connect_timeout` under a wait callback, so this limits connecting as well as each query.
DATABASE_WAIT_TIMEOUT_SECONDS = 30

wsgi_app = "tailboard.wsgi:app"
worker_class = "gevent"
# Each open websocket is a connection.
worker_connections = 10_000
# Longer than the idle timeout of common proxies, which would otherwise reuse a closing connection.
keepalive = 75
# Websockets never finish, so a restart with connected clients always takes this long.
graceful_timeout = 20
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Makes psycopg2 yield to other requests while it waits for PostgreSQL.
    set_wait_callback(partial(gevent_wait_callback, timeout=DATABASE_WAIT_TIMEOUT_SECONDS))
    # Otherwise each full collection scans every imported object, and pauses all requests meanwhile.
    gc.freeze()
