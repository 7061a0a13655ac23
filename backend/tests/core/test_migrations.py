import os
import subprocess
import sys

from dev.database import create_database
from tests.support.application import get_database_url


def test_migrations_produce_the_schema_of_the_models():
    database_url = get_database_url("_migrations")
    create_database(database_url, is_replacing=True)
    command = [sys.executable, "-m", "flask", "--app", "dev.app", "db"]
    environment = os.environ | {"DATABASE_URL": database_url}

    subprocess.run([*command, "upgrade"], env=environment, check=True)
    result = subprocess.run([*command, "check"], env=environment, capture_output=True, text=True)

    assert result.returncode == 0, result.stderr
