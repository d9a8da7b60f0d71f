"""The production entry point for gunicorn and the `flask` command."""

from leadlight.production import create_production_app

app = create_production_app()
