"""Finds the policy passage that answers a question, and estimates whether it does."""

from keyhall.features.assistant.retrieval.confidence import CONFIDENCE_THRESHOLD
from keyhall.features.assistant.retrieval.index import PolicyIndex
from keyhall.features.assistant.retrieval.types import ArticleDocument, Passage, SearchResult

__all__ = ["CONFIDENCE_THRESHOLD", "ArticleDocument", "Passage", "PolicyIndex", "SearchResult"]
