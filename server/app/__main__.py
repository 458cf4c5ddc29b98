"""The production entry point of the API: `python -m app`."""

from app.application import run_server
from app.config import ProductionSettings, load_settings

if __name__ == "__main__":
    settings = load_settings(ProductionSettings)
    run_server("app.production:create_production_app", settings.server_host, settings.server_port)
