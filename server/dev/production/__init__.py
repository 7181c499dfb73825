"""Runs the files in `deploy/` on loopback, for integration tests and benchmarks."""
