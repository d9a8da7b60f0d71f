"""The arithmetic of refunds, and the amounts that a timeline shows."""

from decimal import Decimal

from babel.numbers import format_currency

from leadlight.currencies import get_currency_digits
from leadlight.integrations.shop.events import OrderData


def compute_refund(snapshot: OrderData) -> int:
    return min(snapshot.refund_minor, snapshot.gross_minor)


def compute_tax_owed(snapshot: OrderData) -> int:
    """A refund includes its tax, so that part of the tax is no longer owed."""
    refund_minor = compute_refund(snapshot)
    if refund_minor == 0:
        return snapshot.tax_minor
    refunded_tax_minor = snapshot.refunded_tax_minor
    if refunded_tax_minor is None:
        refunded_tax_minor = _divide_half_up(
            snapshot.tax_minor * refund_minor, snapshot.gross_minor
        )
    return snapshot.tax_minor - min(refunded_tax_minor, snapshot.tax_minor, refund_minor)


def describe_amounts(gross_minor: int, refund_minor: int, net_minor: int, currency: str) -> str:
    parts = [_format_money(gross_minor, currency)]
    if refund_minor > 0:
        parts.append(f"{_format_money(refund_minor, currency)} refunded")
    parts.append(f"{_format_money(net_minor, currency)} net")
    return " · ".join(parts)


def _divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)


def _format_money(amount_minor: int, currency: str) -> str:
    digit_count = get_currency_digits(currency)
    pattern = f"¤#,##0.{'0' * digit_count}".rstrip(".")
    amount = Decimal(abs(amount_minor)).scaleb(-digit_count)
    text = format_currency(amount, currency, pattern, locale="en_US", currency_digits=False)
    return f"−{text}" if amount_minor < 0 else text
