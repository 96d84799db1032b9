"""Weekly recaps."""
