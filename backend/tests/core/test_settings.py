import pytest

from keyhall.core.settings import ProductionSettings, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/keyhall",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "BROKERAGE_NAME": "Example Realty",
    "MEDIA_DIRECTORY": "media",
    "MAIL_SERVER": "localhost",
    "MAIL_DEFAULT_SENDER": "keyhall@brokerage.example",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings(ProductionSettings)


@pytest.mark.parametrize("secret_key", ["changeme", "a" * 64])
def test_weak_secret_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings(ProductionSettings)


def test_email_domains_are_split_and_lower_cased(monkeypatch):
    monkeypatch.setenv("ALLOWED_EMAIL_DOMAINS", "One.example, @two.example")

    assert load_settings(ProductionSettings).allowed_email_domains == {"one.example", "two.example"}
