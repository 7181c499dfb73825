"""Rosella API server."""
