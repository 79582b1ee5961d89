"""Domain exceptions. `message` is shown to users; `code` is stable for clients."""


class DomainError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code)
        self.code = code
        self.message = message


class AuthenticationError(DomainError):
    status_code = 401


class NotFoundError(DomainError):
    """Identical for unknown, expired, revoked and other users' identifiers."""

    status_code = 404

    def __init__(self) -> None:
        super().__init__("not_found", "Not available")


class ConflictError(DomainError):
    status_code = 409


class PayloadTooLargeError(DomainError):
    status_code = 413


class InvalidInputError(DomainError):
    status_code = 422


class RateLimitError(DomainError):
    status_code = 429


class ServiceUnavailableError(DomainError):
    status_code = 503
