"""Story text from an operator-configured vision model."""
