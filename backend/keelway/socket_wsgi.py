"""Socket.IO entry point: `gunicorn --worker-class gevent keelway.socket_wsgi:app`."""

from keelway.production.app import create_production_app

app = create_production_app(socket_mode="gevent")
