"""Celery entry point: `celery -A keelway.worker worker`."""

from keelway.production.app import create_production_app

celery = create_production_app().extensions["celery"]
