"""A stand-in for the companion's language model."""
