"""Entry point for Celery workers and Celery beat."""

from keyhall.production import create_production_apps

_, celery = create_production_apps()
