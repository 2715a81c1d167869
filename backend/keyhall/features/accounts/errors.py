from keyhall.core.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    ServiceUnavailableError,
    UnauthorizedError,
)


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


class AlreadyInvitedError(ConflictError):
    code = "already_invited"

    def __init__(self) -> None:
        super().__init__(
            "email belongs to an invitation",
            fields={"email": "This address already has an invitation."},
        )


class NotInvitedError(ForbiddenError):
    code = "not_invited"


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__(
            "code is wrong, expired or used",
            fields={"code": "That code is wrong or has expired. Check it, or send a new one."},
        )


class WrongPasswordError(InvalidInputError):
    code = "wrong_password"

    def __init__(self) -> None:
        super().__init__(
            "currentPassword does not match",
            fields={"currentPassword": "That isn’t your current password."},
        )


class SsoFailedError(UnauthorizedError):
    code = "sso_failed"


class SsoUnavailableError(ServiceUnavailableError):
    code = "sso_unavailable"


class UnverifiedEmailError(ForbiddenError):
    code = "unverified_email"


class SsoSubjectMismatchError(ForbiddenError):
    code = "sso_subject_mismatch"
