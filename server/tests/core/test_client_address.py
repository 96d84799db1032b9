from dataclasses import replace

import pytest
from flask import request

from tests.support.apps import create_test_app


@pytest.mark.parametrize(
    ("trusted_proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "192.0.2.3"), (2, "192.0.2.2")]
)
def test_client_address_comes_only_from_trusted_proxies(config, trusted_proxy_count, expected_address):
    app = create_test_app(replace(config, trusted_proxy_count=trusted_proxy_count))
    addresses = []
    app.before_request(lambda: addresses.append(request.remote_addr))

    app.test_client().get("/unknown", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2, 192.0.2.3"})

    assert addresses == [expected_address]
