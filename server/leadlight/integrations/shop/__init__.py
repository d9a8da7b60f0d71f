"""The signed webhook format of shop and website events."""
