"""Entry point for gunicorn and the Flask command line."""

from keyhall.production import create_production_apps

app, _ = create_production_apps()
