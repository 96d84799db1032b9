"""Argon2id password hashes, computed on native threads so that the gevent loop keeps serving requests."""

import threading
import unicodedata
from collections.abc import Callable
from typing import TypeVar

from gevent import get_hub
from passlib.context import CryptContext

ResultT = TypeVar("ResultT")

_context = CryptContext(
    schemes=["argon2"], argon2__type="id", argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)
# Each hash allocates 19 MiB, so a burst of sign-ins waits here instead of growing the process.
_hash_semaphore = threading.BoundedSemaphore(2)


def hash_password(password: str) -> str:
    return _run_in_thread(lambda: _context.hash(_normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """When `password_hash` is None, passlib verifies a dummy hash, which takes as long as a real one."""
    return _run_in_thread(lambda: _context.verify(_normalize_password(password), password_hash))


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFKC", password)


def _run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    with _hash_semaphore:
        return get_hub().threadpool.apply(function)
