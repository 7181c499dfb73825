"""Generated providers of any size, and one valid request for each route, for benchmarks and tests."""
