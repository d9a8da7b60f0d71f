"""Deterministic profiles for user IDs that no test has registered."""

from random import Random

from dev.stand_ins.instagram.network import UserProfile

FIRST_NAMES = (
    *("Amelia", "Arjun", "Beatriz", "Callum", "Daria", "Emeka", "Freya", "Gabriel", "Hana"),
    *("Imogen", "Jonas", "Keira", "Luca", "Mei", "Nadia", "Oscar", "Paloma", "Rafael", "Sana"),
)
LAST_NAMES = (
    *("Abbott", "Bergman", "Castillo", "Duarte", "Eriksen", "Fontaine", "Gallo", "Haddad"),
    *("Ito", "Kowalski", "Lindqvist", "Mensah", "Novak", "Okafor", "Quinn", "Rahman", "Vega"),
)
USERNAME_TEMPLATES = (
    "{first}.{last}",
    "{first}_{last}{number}",
    "{first}.bakes{number}",
    "{first}{last}_",
    "athomewith{first}{number}",
)


def generate_profile(user_id: str) -> UserProfile:
    random = Random(user_id)
    first_name, last_name = random.choice(FIRST_NAMES), random.choice(LAST_NAMES)
    username = random.choice(USERNAME_TEMPLATES).format(
        first=first_name, last=last_name, number=random.randint(2, 99)
    )
    return UserProfile(id=user_id, username=username.lower(), name=f"{first_name} {last_name}")
