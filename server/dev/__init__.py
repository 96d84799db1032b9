"""Development tooling. The production entry points work without this package."""
