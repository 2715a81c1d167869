from keyhall.core.errors import ConflictError, InvalidInputError


class CourseIncompleteError(InvalidInputError):
    code = "course_incomplete"

    def __init__(self, problem: str) -> None:
        super().__init__(
            "A published course needs modules that all have content", fields={"published": problem}
        )


class CourseNotPublishedError(ConflictError):
    code = "course_not_published"


class ModuleLimitError(InvalidInputError):
    code = "module_limit_reached"


class ModuleChangedError(ConflictError):
    code = "module_changed"


class AssignmentCompletedError(ConflictError):
    code = "assignment_completed"


class AssignmentIncompleteError(ConflictError):
    code = "assignment_incomplete"
