from passlib.context import CryptContext

from keyhall.core.threads import ThreadQueue, run_in_thread

# OWASP's recommended Argon2id parameters.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return run_in_thread(ThreadQueue.PASSWORD, lambda: password_context.hash(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash` this takes as long, so timing does not reveal unknown accounts."""
    return run_in_thread(
        ThreadQueue.PASSWORD, lambda: password_context.verify(password, password_hash)
    )
