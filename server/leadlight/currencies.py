"""ISO 4217 minor units. CLDR, which formatting libraries use, differs for some currencies."""

_DIGITS_BY_CURRENCY = {
    **dict.fromkeys(["BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND"], 3),
    **dict.fromkeys(["BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG"], 0),
    **dict.fromkeys(["RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"], 0),
}


def get_currency_digits(currency: str) -> int:
    return _DIGITS_BY_CURRENCY.get(currency, 2)
