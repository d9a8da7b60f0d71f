"""The Instagram API with Instagram Login: webhook parsing and an HTTP client."""
