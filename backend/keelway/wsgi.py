"""API entry point: `gunicorn keelway.wsgi:app`."""

from keelway.production.app import create_production_app

app = create_production_app()
