import pytest

from dev.production.stack import read_example_environment
from rosella.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, tmp_path):
    environment = {**read_example_environment(), "SECRET_KEY": "k" * 32, "DATA_DIRECTORY": str(tmp_path)}
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


def test_example_file_lists_every_setting():
    assert {name.upper() for name in Settings.model_fields} <= set(read_example_environment())


def test_example_file_is_valid_once_the_secret_key_is_set():
    assert load_settings().mail_port == 587


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "too-short"),
        ("REDIS_URL", ""),
        ("DATA_DIRECTORY", "/no/such/directory"),
        ("MAIL_SECURITY", "ssl"),
        ("SIGN_IN_RATE_LIMIT", "often"),
    ],
)
def test_production_refuses_to_start_and_names_the_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^Invalid settings:\n{name}: [^\n]+$"):
        load_settings()
