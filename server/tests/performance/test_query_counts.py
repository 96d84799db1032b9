from random import Random

import pytest

from benchmarks.endpoints.client import OperationClient
from benchmarks.endpoints.dataset import create_dataset
from benchmarks.endpoints.runner import count_queries
from benchmarks.queries import record_queries
from tests.support.communities import join_community, send_message
from tests.support.devices import create_device
from tests.support.records import RECORD_BUILDERS
from tests.support.sync import sync_records


def count_action_queries(action, *arguments, **options):
    with record_queries() as statements:
        action(*arguments, **options)
    return len(statements)


def build_changes(record_count):
    return {name: [build() for _ in range(record_count)] for name, build in RECORD_BUILDERS.items()}


def test_query_count_of_every_operation_is_independent_of_row_count(server):
    small_dataset_counts = count_queries(create_dataset(server, Random(1), call_count=20))

    large_dataset_counts = count_queries(create_dataset(server, Random(1), call_count=400))

    assert large_dataset_counts == small_dataset_counts


def test_query_count_of_sync_is_independent_of_batch_size(owner_client):
    expected_count = count_action_queries(sync_records, owner_client, **build_changes(1))

    assert count_action_queries(sync_records, owner_client, **build_changes(50)) == expected_count


def test_query_count_of_message_is_independent_of_recipient_count(community, admin):
    expected_count = count_action_queries(send_message, admin, community)
    for _ in range(3):
        join_community(create_device(), community["join_code"])

    assert count_action_queries(send_message, admin, community) == expected_count


def test_benchmark_fails_when_an_operation_has_no_scenario():
    client = OperationClient(http=None, read_counter=None)

    with pytest.raises(RuntimeError, match="getHealth"):
        client.require_all_operations()
