import shutil
from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from typing import BinaryIO, Protocol
from uuid import uuid4


class FileStorage(Protocol):
    """Stores named files in groups. The server generates every `key` and `name`."""

    def save_file(self, key: str, name: str, content: BinaryIO) -> None: ...

    def open_file(self, key: str, name: str) -> BinaryIO: ...

    def has_file(self, key: str, name: str) -> bool: ...

    def delete_files(self, key: str) -> None:
        """Delete every file of `key`. An unknown key is not an error."""

    def list_keys(self, modified_before: datetime) -> Iterator[str]: ...


class DiskFileStorage:
    """Keeps one directory for each key, sharded by the key's first two characters."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def save_file(self, key: str, name: str, content: BinaryIO) -> None:
        directory = self._get_directory(key)
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        # The rename is atomic, so a concurrent reader never opens a partial file.
        temporary_path = directory / f"{uuid4().hex}.partial"
        with temporary_path.open("wb") as file:
            shutil.copyfileobj(content, file)
        temporary_path.replace(directory / name)

    def open_file(self, key: str, name: str) -> BinaryIO:
        return (self._get_directory(key) / name).open("rb")

    def has_file(self, key: str, name: str) -> bool:
        return (self._get_directory(key) / name).exists()

    def delete_files(self, key: str) -> None:
        directory = self._get_directory(key)
        if directory.exists():
            shutil.rmtree(directory)

    def list_keys(self, modified_before: datetime) -> Iterator[str]:
        for directory in self._root_directory.glob("??/*"):
            if directory.stat().st_mtime < modified_before.timestamp():
                yield directory.name

    def _get_directory(self, key: str) -> Path:
        return self._root_directory / key[:2] / key
