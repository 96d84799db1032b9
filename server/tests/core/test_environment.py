import re

import pytest

from dev.settings import DEV_SECRET_KEY, SERVER_DIRECTORY, build_environment
from tailboard.environment import ConfigError, EnvironmentSchema, load_config


def test_complete_environment_gives_config(config):
    assert load_config(build_environment(config)).mail == config.mail


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "MAIL_SERVER", "MAIL_SENDER", "TRUSTED_PROXY_COUNT"]
)
def test_missing_variable_is_named(config, name):
    with pytest.raises(ConfigError, match=f"^{name}: Missing"):
        load_config(build_environment(config) | {name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "k3Jx9Qp2Lm8Zw4Tv"),
        ("SECRET_KEY", "ab" * 32),
        ("SECRET_KEY", DEV_SECRET_KEY),
        ("DATABASE_URL", "sqlite:///tailboard.db"),
        ("DATABASE_URL", "user:hunter2@localhost"),
        ("REDIS_URL", "localhost:6379"),
        ("MAIL_PORT", "70000"),
        ("MAIL_SECURITY", "ssl"),
        ("TRUSTED_PROXY_COUNT", "-1"),
    ],
)
def test_invalid_variable_is_named_without_its_value(config, name, value):
    with pytest.raises(ConfigError, match=f"^{name}: ") as error_info:
        load_config(build_environment(config) | {name: value})

    assert value not in str(error_info.value)


def test_example_file_lists_every_variable():
    example = (SERVER_DIRECTORY / ".env.example").read_text()

    assert set(re.findall(r"([A-Z_]+)=", example)) >= EnvironmentSchema().fields.keys()
