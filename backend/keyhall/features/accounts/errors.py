from keyhall.core.errors import ConflictError, ForbiddenError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email and password do not match an account")


class AccountDisabledError(ForbiddenError):
    code = "account_disabled"

    def __init__(self) -> None:
        super().__init__("Account disabled")


class EmailInUseError(ConflictError):
    code = "email_in_use"

    def __init__(self) -> None:
        super().__init__(
            "email belongs to a profile",
            fields={"email": "Someone already has an account with this address."},
        )
