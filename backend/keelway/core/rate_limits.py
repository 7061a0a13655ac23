from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from keelway.core.requests import is_api_read

limiter = Limiter(key_func=get_remote_address)
# No API read has a limit, and the search for one would take 5% of a short request.
limiter.request_filter(is_api_read)
