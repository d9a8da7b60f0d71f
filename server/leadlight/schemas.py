"""Base classes and field types for request and response schemas."""

from typing import Annotated, Any

import pydantic_core
from flask.json.provider import JSONProvider
from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

from leadlight.text import normalize_email


class ResponseSchema(BaseModel):
    """Serialises to camelCase, and reads from models, result rows and dictionaries."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(BaseModel):
    """Parses camelCase input, and rejects the NUL character, which PostgreSQL cannot store."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: Any) -> Any:
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("must not contain the NUL character")
        return value


def limit_text(max_length: int) -> StringConstraints:
    """Constrain a string to 1..`max_length` characters after trimming."""
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


EmailAddress = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]


class PydanticJsonProvider(JSONProvider):
    """Faster than the standard library, and rejects lone surrogates and excessive nesting."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return pydantic_core.to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return pydantic_core.from_json(s, allow_inf_nan=False)
