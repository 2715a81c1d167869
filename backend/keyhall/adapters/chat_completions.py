"""A language model behind an OpenAI-compatible server, such as llama.cpp, Ollama or vLLM."""

import re
from concurrent.futures import ThreadPoolExecutor

import requests
from pydantic import BaseModel, Field, ValidationError

from keyhall.core.interfaces.assistant import (
    AssistantRefusalError,
    AssistantTimeoutError,
    LanguageModelUnavailableError,
)
from keyhall.core.settings import Settings

MAX_COMPLETION_TOKENS = 700
TEMPERATURE = 0.3
# Reasoning models served without a reasoning parser put their thoughts in the content.
REASONING_BLOCK = re.compile(r"<think>.*?(?:</think>|$)", re.DOTALL)
# Local models have no `refusal` field and decline in the content.
REFUSAL_OPENING = re.compile(
    r"(?:(?:I['’]m|I am) sorry|Sorry)?[,. ]*(?:but )?I(?: (?:can['’]?t|cannot|won['’]t)|"
    r"(?: am|['’]m) (?:unable|not able))"
)


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ChatCompletionsModel:
    def __init__(self, base_url: str, model_name: str, api_key: str | None) -> None:
        self.completions_url = f"{base_url.rstrip('/')}/chat/completions"
        self.model_name = model_name
        self.headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}

    def complete_prompt(self, instructions: str, prompt: str, timeout_seconds: float) -> str:
        # The timeout of `requests` applies to each read, so the future enforces the total.
        executor = ThreadPoolExecutor(max_workers=1)
        future = executor.submit(self.fetch_choice, instructions, prompt, timeout_seconds)
        executor.shutdown(wait=False)
        try:
            choice = future.result(timeout_seconds)
        except (TimeoutError, requests.Timeout) as error:
            raise AssistantTimeoutError(f"No completion in {timeout_seconds=}") from error
        except (requests.RequestException, ValidationError) as error:
            # A validation error quotes the completion, which must stay out of the logs.
            raise LanguageModelUnavailableError(
                f"The request failed with {type(error).__name__}"
            ) from None

        content = REASONING_BLOCK.sub("", choice.message.content or "").strip()
        if (
            choice.message.refusal
            or choice.finish_reason == "content_filter"
            or REFUSAL_OPENING.match(content)
        ):
            raise AssistantRefusalError(f"The model refused, finish_reason={choice.finish_reason}")
        if not content or choice.finish_reason == "length":
            raise LanguageModelUnavailableError("The completion is empty or truncated")
        return content

    def fetch_choice(
        self, instructions: str, prompt: str, timeout_seconds: float
    ) -> CompletionChoice:
        response = requests.post(
            self.completions_url,
            headers=self.headers,
            json={
                "model": self.model_name,
                "messages": [
                    {"role": "system", "content": instructions},
                    {"role": "user", "content": prompt},
                ],
                "temperature": TEMPERATURE,
                "max_tokens": MAX_COMPLETION_TOKENS,
            },
            timeout=timeout_seconds,
        )
        response.raise_for_status()
        return Completion.model_validate_json(response.content).choices[0]


def create_language_model(settings: Settings) -> ChatCompletionsModel | None:
    if settings.language_model_url is None:
        return None
    api_key = settings.language_model_api_key
    return ChatCompletionsModel(
        str(settings.language_model_url),
        settings.language_model_name,
        api_key.get_secret_value() if api_key else None,
    )
