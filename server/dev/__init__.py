"""Development entry point, demo data and test logins. The production wheel excludes this package."""
