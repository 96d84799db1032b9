"""Access to the paid tier."""
