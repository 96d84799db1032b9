"""The client of a self-hosted chat-completions endpoint."""

import json
import logging
from time import monotonic

import httpx

from tailboard.companion.instructions import build_chat_messages
from tailboard.companion.language_model import CompanionFailedError, CompanionPrompt, CompanionTimeoutError
from tailboard.config import CompanionConfig
from tailboard.fields import normalize_text
from tailboard.logs import describe_exception

logger = logging.getLogger(__name__)

MAX_REPLY_TOKENS = 800
MAX_RESPONSE_BYTES = 64 * 1024


class HttpCompanionModel:
    def __init__(self, config: CompanionConfig) -> None:
        self._config = config
        self._client = httpx.Client(
            headers={"Authorization": f"Bearer {config.api_key}"} if config.api_key else {},
            timeout=config.timeout_seconds,
            # A proxy that the environment names must not receive users' text.
            trust_env=False,
        )

    def generate_reply(self, prompt: CompanionPrompt) -> str:
        try:
            return _parse_reply(self._fetch_completion(prompt))
        except (httpx.HTTPError, ValueError, RecursionError) as error:
            logger.error("Companion request failed: %s", describe_exception(error))
            is_timeout = isinstance(error, httpx.TimeoutException)
            raise (CompanionTimeoutError() if is_timeout else CompanionFailedError()) from None

    def _fetch_completion(self, prompt: CompanionPrompt) -> bytes:
        config = self._config
        request = {
            "model": config.model,
            "messages": build_chat_messages(prompt),
            "max_tokens": MAX_REPLY_TOKENS,
        }
        # The client's timeout applies to each read, so a body that arrives slowly needs its own deadline.
        deadline = monotonic() + config.timeout_seconds
        body = b""
        with self._client.stream("POST", config.url, json=request) as response:
            for chunk in response.raise_for_status().iter_bytes():
                body += chunk
                if monotonic() > deadline:
                    raise httpx.ReadTimeout(f"The response exceeded timeout_seconds={config.timeout_seconds}")
                if len(body) > MAX_RESPONSE_BYTES:
                    raise ValueError(f"The response exceeds {MAX_RESPONSE_BYTES=}")
        return body


def _parse_reply(body: bytes) -> str:
    match json.loads(body):
        case {"choices": [{"message": {"content": str(content)}}, *_]}:
            if reply := normalize_text(content).strip():
                return reply
    raise ValueError("The response has no text at choices[0].message.content")
