def compute_change_ratio(current: float | None, previous: float | None) -> float | None:
    """Return the change as a fraction of `abs(previous)`, or None if `previous` is 0 or None."""
    if current is None or not previous:
        return None
    return (current - previous) / abs(previous)
