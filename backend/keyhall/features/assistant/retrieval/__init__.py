"""Finds the policy passage that answers a question, and estimates whether it does."""
