"""The body of a shop webhook is `{"type", "timestamp", "data"}`; `type` selects the data schema."""

from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    TypeAdapter,
    ValidationError,
    ValidationInfo,
    field_validator,
)

from leadlight.clock import get_current_time
from leadlight.errors import ApiError
from leadlight.schemas import EmailAddress, RequestSchema, limit_text

MAX_AMOUNT_MINOR = 10**12
EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)
# A snapshot dated far in the future would outrank every later snapshot of its order.
MAX_CLOCK_SKEW = timedelta(days=1)


def _require_plausible_time(value: datetime) -> datetime:
    if not EARLIEST_TIME <= value <= get_current_time() + MAX_CLOCK_SKEW:
        raise ValueError(f"must be after {EARLIEST_TIME:%Y-%m-%d} and at most 24 hours from now")
    return value.astimezone(UTC)


def _convert_blank_to_none(value: Any) -> Any:
    return None if isinstance(value, str) and not value.strip() else value


_BLANK_IS_NONE = BeforeValidator(_convert_blank_to_none)

EventTime = Annotated[AwareDatetime, AfterValidator(_require_plausible_time)]
# Strict, because 19.0 is more likely an amount in major units than 19 minor units.
AmountMinor = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_MINOR)]
ExternalId = Annotated[str, limit_text(200)]
CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")
]
OptionalExternalId = Annotated[ExternalId | None, _BLANK_IS_NONE]
OptionalEmail = Annotated[EmailAddress | None, _BLANK_IS_NONE]
OptionalName = Annotated[Annotated[str, limit_text(200)] | None, _BLANK_IS_NONE]
OptionalText = Annotated[Annotated[str, limit_text(2000)] | None, _BLANK_IS_NONE]


class EventData(RequestSchema):
    model_config = ConfigDict(coerce_numbers_to_str=True)


class SignupData(EventData):
    email: EmailAddress
    name: OptionalName = None


class VisitData(EventData):
    product_id: OptionalExternalId = None
    path: OptionalText = None
    email: OptionalEmail = None


class OrderData(EventData):
    """A full snapshot of one product's purchase. `gross_minor` and `refund_minor` include tax."""

    order_id: ExternalId
    email: EmailAddress
    name: OptionalName = None
    product_id: ExternalId
    product_name: Annotated[str, limit_text(300)]
    currency: CurrencyCode
    gross_minor: AmountMinor
    fee_minor: AmountMinor | None = None
    tax_minor: AmountMinor
    refund_minor: AmountMinor
    refunded_tax_minor: AmountMinor | None = None
    paid_at: EventTime
    is_test: bool | None = None

    @field_validator("tax_minor")
    @classmethod
    def require_tax_within_gross(cls, tax_minor: int, info: ValidationInfo) -> int:
        if tax_minor > info.data.get("gross_minor", tax_minor):
            raise ValueError("must not exceed grossMinor, which includes tax")
        return tax_minor


class EmailData(EventData):
    email: EmailAddress
    subject: OptionalText = None
    order_id: OptionalExternalId = None


class DownloadData(EventData):
    order_id: ExternalId


class FreebieData(EventData):
    email: EmailAddress
    title: OptionalText = None


class _Event(RequestSchema):
    timestamp: EventTime


class SignupEvent(_Event):
    type: Literal["signup.created"]
    data: SignupData


class VisitEvent(_Event):
    type: Literal["page.viewed", "checkout.started"]
    data: VisitData


class OrderEvent(_Event):
    type: Literal["order.updated"]
    data: OrderData


class EmailEvent(_Event):
    type: Literal["email.sent", "email.opened"]
    data: EmailData


class DownloadEvent(_Event):
    type: Literal["download.used"]
    data: DownloadData


class FreebieEvent(_Event):
    type: Literal["freebie.opened"]
    data: FreebieData


ShopEvent = SignupEvent | VisitEvent | OrderEvent | EmailEvent | DownloadEvent | FreebieEvent

_SHOP_EVENT: TypeAdapter[ShopEvent] = TypeAdapter(Annotated[ShopEvent, Field(discriminator="type")])


def parse_shop_event(body: bytes) -> ShopEvent:
    """Raises a 422 ApiError whose `fields` are keyed by path, such as `data.email`."""
    try:
        return _SHOP_EVENT.validate_json(body)
    except ValidationError as error:
        fields = {
            _get_field_path(detail["type"], detail["loc"]): detail["msg"].removeprefix(
                "Value error, "
            )[:300]
            for detail in error.errors()
        }
        message = "; ".join(f"{field}: {problem}" for field, problem in fields.items())
        raise ApiError(422, "validation_failed", message, fields) from error


def _get_field_path(error_type: str, location: tuple[int | str, ...]) -> str:
    if error_type.startswith("union_tag"):
        return "type"
    # The first element of a location is the event type.
    return ".".join(map(str, location[1:])) or "body"
