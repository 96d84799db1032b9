"""The reflection companion."""
