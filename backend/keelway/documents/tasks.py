from datetime import timedelta

from sqlalchemy import select

from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.jobs import register_periodic_job
from keelway.documents.models import Document
from keelway.integrations.registry import get_integrations

# A file is stored before its row commits, so a recent file without a row may be an upload.
MIN_ORPHAN_AGE = timedelta(days=1)
BATCH_SIZE = 1000


@register_periodic_job(timedelta(hours=6))
def delete_orphaned_files() -> None:
    storage = get_integrations().file_storage
    all_keys = list(storage.list_keys(modified_before=get_now() - MIN_ORPHAN_AGE))
    for start_index in range(0, len(all_keys), BATCH_SIZE):
        keys = set(all_keys[start_index : start_index + BATCH_SIZE])
        statement = select(Document.storage_key).where(Document.storage_key.in_(keys))
        for key in keys.difference(db.session.scalars(statement)):
            storage.delete_files(key)
