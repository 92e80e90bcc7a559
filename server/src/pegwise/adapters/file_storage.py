"""Uploaded files, in a directory that the API processes and the worker share."""

from collections.abc import AsyncIterator, Iterable, Mapping
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import aiofiles
import aiofiles.os


class FileStorage:
    """The server generates every file name; none comes from a request."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, file_name: str) -> Path:
        return self._directory / file_name

    @asynccontextmanager
    async def write_files(self, contents: Mapping[str, bytes]) -> AsyncIterator[None]:
        """Write `contents` by file name, and delete them all if a write or the block fails."""
        await aiofiles.os.makedirs(self._directory, mode=0o700, exist_ok=True)
        try:
            for file_name, content in contents.items():
                async with aiofiles.open(self.get_path(file_name), "wb") as file:
                    await file.write(content)
            yield
        except BaseException:
            await self.delete_files(contents)
            raise

    async def delete_files(self, file_names: Iterable[str]) -> None:
        for file_name in file_names:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(self.get_path(file_name))
